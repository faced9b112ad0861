import type { CardStyle } from '../domain/cardFormats';

export interface CardPalette {
  background: string;
  title: string;
  text: string;
}

/** The colours are part of each style, and independent of the app's theme. */
export const PALETTES = {
  paper: {
    background: '#FAF5E8',
    title: '#2E2417',
    text: '#62533D',
    fibre: '#B9A377',
    cell: '#FFFCF3',
    vermilion: '#B23526',
  },
  rubbing: {
    background: '#1A1713',
    title: '#F0E8D6',
    text: '#C4B89F',
    border: '#8C826D',
    vermilion: '#B23526',
  },
  couplet: {
    background: '#8E2018',
    title: '#FCE9B8',
    text: '#F6DCA8',
    scroll: '#B22E21',
    plaque: '#3A130E',
    gold: '#E2B764',
  },
  landscape: {
    background: '#F3EEDD',
    title: '#FAF6E8',
    text: '#E3ECDF',
    ink: '#1F3E3E',
    sun: '#C9533D',
    mist: '#E4E8D8',
    farRidge: '#B4C8BC',
    middleRidge: '#7FA69C',
    nearRidge: '#4A807B',
    foreground: '#27524F',
  },
  porcelain: {
    background: '#F3F6FA',
    title: '#1B3C80',
    text: '#2F4F8F',
    glaze: '#FFFFFF',
    wash: '#C3D2EC',
  },
  book: {
    background: '#25364F',
    title: '#F4EBD6',
    text: '#D9D3C2',
    spine: '#1D2B40',
    embossing: '#4A6285',
    ink: '#2E2417',
  },
  copybook: {
    background: '#FFFDF7',
    title: '#2E2417',
    text: '#62533D',
    vermilion: '#B23526',
    grid: '#CF7B6E',
    tracing: '#EDD5CE',
  },
  poster: { background: '#E9DEC5', title: '#2E2417', text: '#43362A', vermilion: '#B23526' },
} satisfies Record<CardStyle, CardPalette & Record<string, string>>;
