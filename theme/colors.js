const SHARED_COLORS = {
  primary: '#415D43',
  primaryDeep: '#314733',
  primaryTrack: '#657C67',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#DDE7DD',
  field: '#F4F6F1',
  fieldSelection: '#709775',
  onField: '#131313',
  onFieldMuted: '#5B655C',
  gold: '#F5D061',
  goldEdge: '#B9821A',
  goldHalo: 'rgba(245, 208, 97, 0.28)',
  onGold: '#3A2A00',
  flame: '#FFA552',
  leaf: '#A9CDAF',
  scrim: 'rgba(0, 0, 0, 0.6)',
  transparent: 'transparent',
};

export const THEMES = {
  light: {
    isDark: false,
    cardShadow: '0 1px 3px rgba(19, 19, 19, 0.08)',
    raisedShadow: '0 0 18px rgba(19, 19, 19, 0.12)',
    colors: {
      ...SHARED_COLORS,
      background: '#F4F6F1',
      surface: '#FFFFFF',
      surfaceRaised: '#E9EEE6',
      progressTrack: '#D5DDD3',
      text: '#131313',
      textMuted: '#5B655C',
      accent: '#3F6F47',
      accentMuted: '#8FB096',
      accentSoft: '#E8F5E9',
      danger: '#B3261E',
      dangerSoft: '#FBE9E7',
      xp: '#8A6400',
      streak: '#B84E00',
    },
  },
  dark: {
    isDark: true,
    cardShadow: '0 1px 3px rgba(0, 0, 0, 0.3)',
    raisedShadow: '0 0 18px rgba(0, 0, 0, 0.45)',
    colors: {
      ...SHARED_COLORS,
      background: '#131313',
      surface: '#1E1E1E',
      surfaceRaised: '#2A2A2A',
      progressTrack: '#363936',
      text: '#F2F4F2',
      textMuted: '#A9B0AA',
      accent: '#8FB996',
      accentMuted: '#56705A',
      accentSoft: '#1F2D21',
      danger: '#FF8A80',
      dangerSoft: '#38201E',
      xp: '#F5D061',
      streak: '#FFA552',
    },
  },
};

export const GRADIENTS = {
  completed: ['#709775', '#415D43'],
  gold: ['#F9DD7E', '#E9AE35'],
  summary: ['#54795A', '#2C412E'],
};

export const STRENGTH_COLORS = {
  new: 'progressTrack',
  learning: 'accentMuted',
  weak: 'streak',
  mastered: 'accent',
};
