import { TextInput } from 'react-native';

// BottomSheetTextInput calls this method on blur, and react-native-web does not have it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
