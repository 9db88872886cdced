<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<title>Hushlet preview</title>
<link rel="icon" href="data:,">
<link rel="stylesheet" href="/preview.css">
<div id="root"></div>
<!-- There is no closing body tag, because Expo would insert a script for index.js before it. -->
<script src="/dev/index.bundle?platform=web&dev=true"></script>
</html>
