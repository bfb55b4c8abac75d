import { AppState, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

export const foreground = createStore(() => AppState.currentState !== 'background');

let openPrompts = 0;

function update() {
  const state = AppState.currentState;
  // iOS is only 'inactive' under a prompt, a call or Control Center, and fixes keep coming.
  // Android reports its permission prompts as 'background'.
  const prompting = Platform.OS === 'android' && openPrompts > 0;
  if (state === 'active') foreground.setState(true, true);
  else if (state === 'background' && !prompting) foreground.setState(false, true);
}

AppState.addEventListener('change', update);

/** The app counts as on the screen for as long as the system's prompt is. */
export async function whilePrompting<T>(prompt: () => Promise<T>): Promise<T> {
  openPrompts++;
  try {
    return await prompt();
  } finally {
    openPrompts--;
    update();
  }
}
