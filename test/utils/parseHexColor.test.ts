import { parseHexColor } from '../../src/utils/parseHexColor';

test.each(['#f00', 'F00', '#FF0000', 'ff0000', ' #ff0000\n', '# FF 00 00', '＃Ｆ００'])(
  'reads %j as red',
  text => {
    expect(parseHexColor(text)).toBe('#FF0000');
  },
);

test('doubles each digit of the short form', () => {
  expect(parseHexColor('#1a9')).toBe('#11AA99');
});

test.each(['', '#', '#FF', '#FF00', '#FF00000', '#GG0000', 'red', '##F00'])('refuses %j', text => {
  expect(parseHexColor(text)).toBeUndefined();
});
