export default {
  title: 'When to get help',
  introduction:
    'You know your baby best. If something feels wrong, get help, whatever this app says.',
  emergency: {
    title: 'Call your emergency number',
    items: [
      'Breathing has stopped or is hard work',
      'Skin is blue, grey, mottled or unusually cold',
      "Your baby won't wake or doesn't respond",
      'A seizure',
      'A rash that stays when you press it',
      'Green vomit',
      "Extreme distress that won't stop, or a cry unlike the usual one",
    ],
  },
  doctor: {
    title: 'Call your doctor now',
    items: [
      'A weak or high-pitched cry',
      'Floppiness, or a bulging soft spot',
      'Refusing feeds, or far fewer wet diapers',
      'Blood in a diaper',
      'Anything that seriously worries you',
    ],
  },
  temperature: {
    title: 'Temperatures that need a call',
    items: [
      'Under 3 months: 38.0 °C (100.4 °F) or more, right away',
      '3 to 6 months: from 38.0 °C the same day, and from 39.0 °C (102.2 °F) right away',
      'Any age: 40.0 °C (104 °F) or more, right away',
      'Any age: below 36.0 °C (96.8 °F). Check again within 10 minutes and get urgent advice',
      'A fever that lasts more than 24 hours',
    ],
  },
  overwhelmed: {
    title: 'If it all feels like too much',
    items: [
      'Never shake a baby. It can cause brain injury or death',
      'Lay your baby face up in an empty cot and step away',
      'Phone someone you trust',
      'Check on your baby every 5 to 10 minutes',
    ],
  },
  safeSleep: {
    title: 'Safe sleep',
    items: [
      'Always on the back, on a firm, flat, level surface',
      'Nothing soft in the cot, and no overheating',
      'Share your room, not your bed, for at least 6 months',
      'Never on a sofa or armchair, and not routinely in a car seat or swing',
    ],
  },
  sources:
    'Based on guidance from the American Academy of Pediatrics, the NHS, the HSE and the CDC. Hushlet is not a medical device and does not diagnose.',
} as const;
