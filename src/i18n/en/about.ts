export default {
  title: 'About',
  version: 'Version {{version}}',
  disclaimer:
    'Hushlet is not a medical device and does not diagnose. Its results are a starting point and can be wrong. If you are worried, call your doctor. In an emergency, call your local emergency number.',
  documents: {
    cryCheck: 'How the cry check works',
    sources: 'Where our guidance comes from',
    privacyPolicy: 'Privacy policy',
    terms: 'Terms of use',
    credits: 'Data credits',
  },
  licenses: {
    title: 'Open-source licences',
    introduction: 'Hushlet is built with these open-source works. Tap one to read its licence.',
    missingText: 'Its authors publish it under this licence, without a separate notice.',
  },
  linkHint: 'Opens in your browser',
  linkError: "We couldn't open that link. Check that this device has a web browser.",
} as const;
