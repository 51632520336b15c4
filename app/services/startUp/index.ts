import { preventAutoHideAsync } from 'expo-splash-screen';
// It sets the iOS audio category as it loads, which must not happen in mid-session.
import 'react-native-volume-manager';

void preventAutoHideAsync();
