import {screen} from '@testing-library/react-native';
import {AppError} from '../../src/utils/errors';
import {buildAccount} from '../../test/records';
import {fillField, pressControl, renderApp} from '../../test/render_app';

async function submitEmail(email = 'priya@example.com') {
  await fillField('Email', email);
  await pressControl('Send code');
}

const enterCode = code => fillField('6-digit code', code);

test('a mistyped address is refused without a request', async () => {
  const {api} = await renderApp({path: '/sign-in'});

  await submitEmail('priya@example');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
  expect(api.requestCode).not.toHaveBeenCalled();
});

test('an unreachable server keeps the typed address', async () => {
  const {api} = await renderApp({path: '/sign-in'});
  api.requestCode.mockRejectedValue(new AppError('server_unreachable'));

  await submitEmail();

  expect(screen.getByRole('alert')).toHaveTextContent(
    /cannot reach the server/,
  );
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(
    'priya@example.com',
  );
});

test.each(['482913', ' 482 913\n', '٤٨٢٩١٣'])(
  'the code %j signs in and returns to Me',
  async code => {
    const {api} = await renderApp({path: '/me'});
    await pressControl('Sign in');
    await submitEmail();

    await enterCode(code);

    expect(api.verifyCode).toHaveBeenCalledWith('priya@example.com', '482913');
    expect(screen.getByRole('button', {name: 'Sign out'})).toBeOnTheScreen();
  },
);

test('a code pasted after a wrong one replaces it', async () => {
  const {api} = await renderApp({path: '/sign-in'});
  api.verifyCode.mockRejectedValueOnce(new AppError('invalid_code'));
  await submitEmail();
  await enterCode('111111');
  expect(screen.getByRole('alert')).toHaveTextContent(/not right/);

  await enterCode('111111482913');

  expect(api.verifyCode).toHaveBeenLastCalledWith(
    'priya@example.com',
    '482913',
  );
});

test.each(['code_expired', 'too_many_attempts'])(
  'after %s a new code can be sent',
  async errorCode => {
    const {api} = await renderApp({path: '/sign-in'});
    api.verifyCode.mockRejectedValue(new AppError(errorCode));
    await submitEmail();
    await enterCode('482913');

    await pressControl('Send a new code');

    expect(api.requestCode).toHaveBeenCalledTimes(2);
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  },
);

test('an expired session signs in again with its own address', async () => {
  const {api} = await renderApp({
    account: buildAccount(),
    prepare: ({services}) => services.keychain.secrets.clear(),
  });
  await pressControl('Sign in');

  await submitEmail('other@example.com');

  expect(api.requestCode).toHaveBeenCalledWith('priya@example.com');
});

test('the companion opens the requested URL after sign-in', async () => {
  await renderApp({path: '/account', isCompanion: true});
  expect(screen.queryByRole('tab')).toBeNull();

  await submitEmail();
  await enterCode('482913');

  expect(
    screen.getByRole('button', {name: 'Delete account'}),
  ).toBeOnTheScreen();
});
