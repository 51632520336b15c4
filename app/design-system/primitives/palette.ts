/** Every colour literal in the app. Screens use the roles in `semantic/`. */
export const palette = {
  night: {
    deepest: '#0E0D0B',
    screen: '#141311',
    card: '#24211B',
    row: '#2E2A24',
    control: '#393430',
    line: '#7D766B',
  },
  nightText: { main: '#FFFFFF', quiet: '#ADA7A0' },
  day: { screen: '#F7F2EA', card: '#FFFDF8', row: '#F1E9DB', control: '#E4D8C1', edge: '#D9D1C3', line: '#8E8678' },
  dayText: { main: '#26221C', quiet: '#57514A' },
  orange: { fill: '#FF9040', edge: '#D96A1A', ink: '#2A1505', onNight: '#FFB580', onDay: '#A84600' },
  red: { onNight: '#FF9296', onDay: '#A82A2E' },
  green: { onNight: '#7DE6A3', onDay: '#1A673A' },
  shade: { night: 'rgba(0, 0, 0, 0.66)', day: 'rgba(42, 32, 24, 0.4)' },
  mouse: {
    fur: '#6E655C',
    furShade: '#585048',
    belly: '#8A8075',
    pink: '#96685F',
    headphones: '#A65E2A',
    headphonesShade: '#7A4420',
    features: '#1C1A17',
  },
} as const;
