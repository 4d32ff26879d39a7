interface LicenceGroup {
  licence: string;
  /** Owners by the name of the work. */
  works: Record<string, string>;
}

export const LICENCE_GROUPS: LicenceGroup[] = [
  {
    licence: 'SIL Open Font License 1.1',
    works: {
      Outfit: 'The Outfit Project Authors',
      'JetBrains Mono': 'The JetBrains Mono Project Authors',
    },
  },
  { licence: 'ISC License', works: { Lucide: 'Lucide Icons and Contributors' } },
  {
    licence: 'MIT License',
    works: {
      'React, React Native and Hermes': 'Meta Platforms, Inc. and affiliates',
      'Reanimated, Worklets, Gesture Handler and Screens': 'Software Mansion',
      'React Navigation': 'React Navigation Contributors',
      'Bottom Sheet': 'Mo Gorhom',
      Clipboard: 'Facebook, Inc.',
      'Haptic Feedback': 'Michael Kuczera',
      'Keep Awake': 'Kyle Corbitt',
      'OP-SQLite': 'Oscar Franco',
      'React Native Share': 'Esteban Fuentealba, Mateus Andrade, Mike Hardy and João Marins',
      'React Native SVG': 'Horcrux',
      'React Native UUID': 'Eugene Hauptmann',
      'Safe Area Context': 'Th3rd Wave',
      Slider: 'React Native Community',
      'Toast Message': 'Calin Tamas',
      Zustand: 'Paul Henschel',
    },
  },
  { licence: 'Public domain', works: { SQLite: 'The SQLite developers' } },
];
