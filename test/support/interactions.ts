import { fireEventAsync, screen } from '@testing-library/react-native';

export async function pressControl(role: string, name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** A dialog's button follows the button of the same name that opened it. */
export async function pressDialogButton(name: string) {
  await fireEventAsync.press(screen.getAllByRole('button', { name }).at(-1)!);
}
