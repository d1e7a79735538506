/** The swatches that the color picker offers, by the key of the palette's name. */
export const COLOR_PALETTES = [
  {
    key: 'basic',
    colors:
      '#141316 #FFFFFF #E5322D #F47B20 #FFD21F #2FA84F #12A5C9 #1F5FD4 #7A3FC9 #D41F6B #FF8AB8 #7A4B2A',
  },
  {
    key: 'traditional',
    colors:
      '#B7282E #EB6101 #F8B500 #AACF53 #007B43 #00A3AF #165E83 #223A70 #884898 #F09199 #FEF4F4 #6F4B3E',
  },
  {
    key: 'pastel',
    colors:
      '#FFD1DC #FFC9B5 #FFE5B4 #FFF6B8 #D9F2C4 #BFEBD9 #C2ECF5 #C5D8FF #D9CCFF #F2CCF2 #FFF8EC',
  },
  {
    key: 'muted',
    colors:
      '#C99A9A #C98F70 #D1B679 #A3AD85 #7FA396 #86A5B5 #7C88AD #A08FB0 #B5A397 #E8DDD0 #5C5552',
  },
  { key: 'neutral', colors: '#000000 #2B2B2B #4D4D4D #737373 #999999 #BFBFBF #DEDEDE #F2F2F2' },
] as const;
