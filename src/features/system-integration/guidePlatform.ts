import { Platform } from 'react-native';

/** The platform whose steps the guides describe. */
export const GUIDE_PLATFORM = Platform.OS === 'android' ? 'android' : 'ios';
