<resources>
  <color name="background">#1E2746</color>
  <color name="primary">#FFD9A0</color>
  <color name="surface_sheet">#172E4A</color>
</resources>
