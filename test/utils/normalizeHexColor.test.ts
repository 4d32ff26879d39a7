import { normalizeHexColor } from '../../src/utils/normalizeHexColor';

test.each(['#f00', 'F00', '#FF0000', 'ff0000', ' #ff0000\n', '# FF 00 00', '＃Ｆ００'])(
  'reads %j as red',
  text => {
    expect(normalizeHexColor(text)).toBe('#FF0000');
  },
);

test('doubles each digit of the short form', () => {
  expect(normalizeHexColor('#1a9')).toBe('#11AA99');
});

test.each(['', '#', '#FF', '#FF00', '#FF00000', '#GG0000', 'red', '##F00'])('refuses %j', text => {
  expect(normalizeHexColor(text)).toBeUndefined();
});
