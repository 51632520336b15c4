// Browsers run transitions themselves, which keeps Reanimated out of launch.
export { Pressable as EasedPressable } from 'react-native';
