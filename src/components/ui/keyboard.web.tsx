// A browser keeps the focused input visible by itself.
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardScrollView, View as KeyboardAvoidingArea } from 'react-native';
