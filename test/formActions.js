import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Waits for the button that has the accessible `name`, and presses it. */
export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Sets the text of each input that has one of the keys of `textsByLabel` as its label. */
export async function fillInputs(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    const input = await screen.findByLabelText(label);
    // react-hook-form validates asynchronously.
    await act(async () => fireEvent.changeText(input, text));
  }
}
