import { Platform, type Role } from 'react-native';

/** iOS has no trait for the "tab" role, so VoiceOver would not announce a tab as pressable. */
export const TAB_ROLE: Role = Platform.OS === 'ios' ? 'button' : 'tab';
