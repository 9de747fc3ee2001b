import Constants from 'expo-constants';
import { brandColors } from './brand';

/** Text colors reach 4.5:1 on the page, on cards and on their own tint. A test holds them there. */
const LIGHT = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  field: '#FFFFFF',
  fieldOutline: '#949494',
  outline: '#E0E0E0',
  skeleton: '#ECECEC',
  text: '#1A1A1A',
  secondText: '#666666',
  thirdText: '#767676',
  offline: '#C4512D',
  onOffline: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  tones: {
    orange: { text: '#B2500D', tint: '#FDECE0' },
    success: { text: '#0B7B56', tint: '#DEF5ED' },
    error: { text: '#D01212', tint: '#FDE5E5' },
    warning: { text: '#986206', tint: '#FEF1DD' },
    info: { text: '#0B5FEA', tint: '#E4EDFE' },
    purple: { text: '#6D3FD6', tint: '#EFE8FE' },
    pink: { text: '#BE185D', tint: '#FCE5F1' },
    teal: { text: '#0E7381', tint: '#DCF3F6' },
    neutral: { text: '#5C5C5C', tint: '#F0F0F0' },
  },
};

const DARK: typeof LIGHT = {
  ...LIGHT,
  page: '#1E1F22',
  card: '#2B2D31',
  field: '#383A40',
  fieldOutline: '#787B86',
  outline: '#3F4147',
  skeleton: '#383A40',
  text: '#F2F3F5',
  secondText: '#B5BAC1',
  thirdText: '#A4A5A7',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  tones: {
    orange: { text: '#F28C46', tint: '#46372F' },
    success: { text: '#2CC06A', tint: '#2A3E37' },
    error: { text: '#F68588', tint: '#473034' },
    warning: { text: '#F0B232', tint: '#474031' },
    info: { text: '#979FF7', tint: '#31354C' },
    purple: { text: '#BCA2FA', tint: '#38344D' },
    pink: { text: '#F591C2', tint: '#463140' },
    teal: { text: '#4CCADB', tint: '#274048' },
    neutral: { text: '#C4C8CE', tint: '#3A3C42' },
  },
};

function branded(theme: typeof LIGHT, brand: string) {
  const { fill, label, ...accent } = brandColors(brand, theme);
  return { ...theme, accent: fill, onAccent: label, tones: { ...theme.tones, accent } };
}

export type Colors = ReturnType<typeof branded>;
export type Tone = keyof Colors['tones'];

export const palettesFor = (brand: string) => ({ light: branded(LIGHT, brand), dark: branded(DARK, brand) });

export const { light: lightColors, dark: darkColors } = palettesFor(
  Constants.expoConfig?.primaryColor ?? LIGHT.text,
);
