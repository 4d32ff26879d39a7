interface LicenceGroup {
  licence: string;
  ownersByWork: Record<string, string>;
  /** Paragraphs that the licence requires every copy to include. A font file has its own notice. */
  terms?: string[];
}

const ISC_TERMS = [
  'Permission to use, copy, modify, and/or distribute this software for any purpose with or without fee is hereby granted, provided that the above copyright notice and this permission notice appear in all copies.',
  'THE SOFTWARE IS PROVIDED "AS IS" AND THE AUTHOR DISCLAIMS ALL WARRANTIES WITH REGARD TO THIS SOFTWARE INCLUDING ALL IMPLIED WARRANTIES OF MERCHANTABILITY AND FITNESS. IN NO EVENT SHALL THE AUTHOR BE LIABLE FOR ANY SPECIAL, DIRECT, INDIRECT, OR CONSEQUENTIAL DAMAGES OR ANY DAMAGES WHATSOEVER RESULTING FROM LOSS OF USE, DATA OR PROFITS, WHETHER IN AN ACTION OF CONTRACT, NEGLIGENCE OR OTHER TORTIOUS ACTION, ARISING OUT OF OR IN CONNECTION WITH THE USE OR PERFORMANCE OF THIS SOFTWARE.',
];

const MIT_TERMS = [
  'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:',
  'The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.',
  'THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.',
];

export const LICENCE_GROUPS: LicenceGroup[] = [
  {
    licence: 'SIL Open Font License 1.1',
    ownersByWork: {
      Outfit: '© The Outfit Project Authors',
      'JetBrains Mono': '© The JetBrains Mono Project Authors',
    },
  },
  {
    licence: 'ISC License',
    ownersByWork: { Lucide: '© Lucide Icons and Contributors' },
    terms: ISC_TERMS,
  },
  {
    licence: 'MIT License',
    ownersByWork: {
      'React, React Native and Hermes': '© Meta Platforms, Inc. and affiliates',
      'Reanimated, Worklets, Gesture Handler and Screens': '© Software Mansion',
      'React Navigation': '© React Navigation Contributors',
      'React Error Boundary': '© Brian Vaughn',
      'Bottom Sheet': '© Mo Gorhom',
      Clipboard: '© Facebook, Inc.',
      'Feather icons, in Lucide': '© Cole Bemis',
      'Haptic Feedback': '© Michael Kuczera',
      'Keep Awake': '© Kyle Corbitt',
      'OP-SQLite': '© Oscar Franco',
      'React Native Share': '© Esteban Fuentealba, Mateus Andrade, Mike Hardy and João Marins',
      'React Native SVG': '© Horcrux',
      'React Native UUID': '© Eugene Hauptmann',
      'Safe Area Context': '© Th3rd Wave',
      Slider: '© React Native Community',
      'Toast Message': '© Calin Tamas',
      Zustand: '© Paul Henschel',
    },
    terms: MIT_TERMS,
  },
  { licence: 'Public domain', ownersByWork: { SQLite: 'The SQLite developers' } },
];
