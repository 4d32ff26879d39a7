/** Each row is the text, jugglers, period and prop count. */
export const VALID_CASES: [string, number, number, number][] = [
  ['3', 1, 1, 3],
  ['531', 1, 3, 3],
  ['441', 1, 3, 3],
  ['97531', 1, 5, 5],
  ['db97531', 1, 7, 7],
  ['z', 1, 1, 35],
  ['b1', 1, 2, 6],
  ['330', 1, 3, 2],
  ['0123456', 1, 7, 3], // a leading zero is a throw
  ['0', 1, 1, 0], // empty hands
  ['{49}1', 1, 2, 25], // height in braces
  ['z xv', 1, 3, 33], // x as height 33
  ['p', 1, 1, 25], // p as height 25
  ['3x', 1, 1, 3], // three props in the right hand
  ['51x*', 1, 4, 3],
  ['42T', 1, 2, 3], // tossed 2
  ['4H2', 1, 2, 3], // held 4
  ['(531^3)4 2', 1, 11, 3], // repeat
  ['(4x,4x)', 1, 2, 4], // a pair is two beats
  ['(4,0)', 1, 2, 2],
  ['(4,2x)*', 1, 4, 3],
  ['(6x,4)(4,6x)', 1, 4, 5],
  ['(a,2)', 1, 2, 6],
  ['(ax,2x)', 1, 2, 6],
  ['(4,4)!', 1, 1, 8], // one-beat pair
  ['(2x,4x)24', 1, 4, 3], // sync and async mixed
  ['(4,3x)!(2,0)!(3x,0)!', 1, 3, 4], // this 2 is tossed
  ['[43]23', 1, 3, 4],
  ['[43]', 1, 1, 7], // the sum is divided by beats
  ['[53] 22', 1, 3, 4], // a space is no throw
  ['[54][22]2', 1, 3, 5],
  ['[60][60][60][60]', 1, 4, 6], // 0 in brackets is no prop
  ['[43]1', 1, 2, 4], // squeeze catch
  ['(2,[42])', 1, 2, 4],
  ['(2,4x) ([4x 4] , 2)', 1, 4, 4],
  ['[9bdfh][11111]', 1, 2, 35],
  ['<3p|3p>', 2, 1, 6],
  ['<3p 3|3p 3>', 2, 2, 6],
  ['<3p|3p><3|3>', 2, 2, 6],
  ['<4p 3|3 4p>', 2, 2, 7],
  ['<R|L><4xp 3|3 4xp>', 2, 2, 7], // left-hand start
  ['<3p2 3 3p3 3|3p1 3 3 3|3 3 3p1 3>', 3, 4, 9], // feed
  ['<3p|3p|3p|3p>', 4, 1, 12],
  ['<(4xp,4x)|(4xp,4x)>', 2, 2, 8],
  ['3B', 1, 1, 3],
  ['3BL', 1, 1, 3],
  ['3BF', 1, 1, 3],
  ['5BHL', 1, 1, 5],
  ['5BHF', 1, 1, 5],
  ['5BB', 1, 1, 5], // two bounces
  ['7BB1', 1, 2, 4],
  ['4BBB', 1, 1, 4],
  ['4B4B1', 1, 3, 3],
  ['(4B,4B)', 1, 2, 4],
  ['9BBBHL1', 1, 2, 5],
  ['5 3 1', 1, 3, 3], // same as 531
  ['5,3,1', 1, 3, 3], // same as 531
  ['5-3-1', 1, 3, 3], // same as 531
  ['５３１', 1, 3, 3], // same as 531
  ['(4X,4X)', 1, 2, 4], // same as (4x,4x)
  ['(4×,2×)', 1, 2, 3], // same as (4x,2x)
  ['<3P|3P>', 2, 1, 6], // same as <3p|3p>
  ['B1', 1, 2, 6], // same as b1
  ['DB97531', 1, 7, 7], // same as db97531
];

/** Each row is the text and the error code. */
export const INVALID_CASES: [string, string][] = [
  ['532', 'average'], // 10 / 3
  ['43', 'average'],
  ['5B2', 'average'], // a mistyped bounce is not read as 5b2
  ['5³1', 'syntax'], // suggest (5^3)1
  ['543', 'collision'], // 5, 4 and 3 land together; suggest 534
  ['46500', 'collision'],
  ['(4x,4)', 'collision'], // both land in the right hand
  ['<3p|3>', 'collision'],
  ['4x', 'collision'],
  ['51*', 'collision'],
  ['[6,6]', 'syntax'], // point at the comma
  ['10,8,6', 'syntax'], // suggest a86
  ['(4,4', 'syntax'],
  ['[43', 'syntax'],
  ['[]', 'syntax'],
  ['0B', 'syntax'], // a 0 takes no modifier
  ['3H', 'syntax'], // a held prop cannot change hands
  ['<3p 3|3p>', 'syntax'], // unequal lengths
  ['<3p0|3p0>', 'syntax'],
  ['<3p3|3p3>', 'syntax'], // no juggler 3; suggest a space
  ['(3^0)', 'syntax'],
  ['3?', 'syntax'],
  ['(((3^999)^999)^999)', 'limit'],
  ['{1000}', 'limit'],
];
