import { beforeEach, expect, jest, test } from '@jest/globals';
import { Banner, Silence, StateMessage, TextField } from '@lepta/ui';
import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { press, type } from './actions';
import { launch } from './launch';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
beforeEach(() => void announce.mockClear());

/** TalkBack follows the live region, and would say it twice. */
const expectSaid = (...texts) =>
  expect(announce.mock.calls.map(([text]) => text)).toEqual(Platform.OS === 'ios' ? texts : []);

test("VoiceOver is told a form's error", async () => {
  await launch('investor', 'withdraw');
  await type(await screen.findByLabelText('Сумма'), '');
  announce.mockClear();
  await press('Вывести');
  const error = await screen.findByRole('alert');
  expect(error).toHaveProp('aria-live', 'polite');
  expectSaid(error.props.children);
});

test('an error is said once each time that it appears, and a standing hint is not', () => {
  render(<TextField label="ИНН" hint="12 цифр" />);
  expectSaid();
  for (const error of ['Проверьте ИНН', 'Проверьте ИНН', undefined, 'Проверьте ИНН'])
    screen.rerender(<TextField label="ИНН" error={error} />);
  expectSaid('Проверьте ИНН', 'Проверьте ИНН');
});

test('a failure and a result are held back while they are out of sight', () => {
  const messages = (hidden: boolean) => (
    <Silence when={hidden}>
      <Silence when={false}>
        <Banner tone="error" message="Неверный код" />
        <StateMessage state="success" title="Готово" hint="Деньги в пути" />
      </Silence>
    </Silence>
  );
  render(messages(true));
  expectSaid();
  screen.rerender(messages(false));
  expectSaid('Неверный код', 'Готово\nДеньги в пути');
});
