import type { LucideIcon } from 'lucide-react-native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Image from 'lucide-react-native/icons/image';
import Layers from 'lucide-react-native/icons/layers';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import { DEFAULT_SETTINGS } from '../../constants/storedDefaults';
import type { Settings } from '../../types/storedData';

export type ColorKey = Exclude<keyof Settings, 'defaultSpeed'>;

export interface ColorOption {
  key: ColorKey;
  label: string;
  icon: LucideIcon;
  /** Colours by their spoken names. */
  palette: Record<string, string>;
}

export const COLOR_OPTIONS: ColorOption[] = [
  {
    key: 'bgColor',
    label: 'Background',
    icon: Image,
    palette: {
      Midnight: DEFAULT_SETTINGS.bgColor,
      Black: '#000000',
      Navy: '#08203F',
      Forest: '#06291F',
      Wine: '#38081E',
      Slate: '#2B303B',
      Sky: '#BFE0FF',
      Mint: '#C9F2DF',
      Cream: '#FFF4DC',
      White: '#FFFFFF',
    },
  },
  {
    key: 'propColor',
    label: 'Props',
    icon: CircleDot,
    palette: {
      Gold: DEFAULT_SETTINGS.propColor,
      Orange: '#FF9F5A',
      Red: '#FF3B3B',
      Pink: '#FF8FC7',
      Violet: '#B26BFF',
      Blue: '#4D8DFF',
      Aqua: '#7FE7FF',
      Green: '#5BE3A6',
      Lime: '#C8F751',
      White: '#FFFFFF',
    },
  },
  {
    key: 'jugglerColor',
    label: 'Juggler',
    icon: PersonStanding,
    palette: {
      Lilac: DEFAULT_SETTINGS.jugglerColor,
      White: '#FFFFFF',
      Sand: '#F3CFA5',
      Bronze: '#C68A55',
      Cocoa: '#7A4B2E',
      Coral: '#FF8C7A',
      Mint: '#9BEBC9',
      Sky: '#9CC7FF',
      Indigo: '#5446C9',
      Charcoal: '#3A3B47',
    },
  },
  {
    key: 'floorColor',
    label: 'Floor',
    icon: Layers,
    palette: {
      Violet: DEFAULT_SETTINGS.floorColor,
      Red: '#FF0000',
      Magenta: '#C2298A',
      Wood: '#B0703A',
      Gold: '#E8B530',
      Grass: '#2E9E55',
      Teal: '#12909C',
      Blue: '#2458D6',
      Grey: '#7C7F8C',
      White: '#FFFFFF',
    },
  },
];
