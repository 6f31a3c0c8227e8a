import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fold } from './fold';

describe('fold', () => {
  it.each([
    ['João', 'joao'],
    ['Joa\u0303o', 'joao'],
    ['ＡＧＥＮＴ', 'agent'],
    ['𝐀𝐠𝐞𝐧𝐭', 'agent'],
    ['İSTANBUL ılık', 'istanbul ilik'],
    ['Straße STRAẞE', 'strasse strasse'],
    ['Łódź', 'lodz'],
    ['Đặng', 'dang'],
    ['Søren', 'soren'],
    ['ΟΔΟΣ οδός', 'οδοσ οδοσ'],
    ['Ёлка', 'елка'],
    ['مُوَظَّـــف', 'موظف'],
    ['أإآٱ', 'اااا'],
    ['ｵﾍﾟﾚｰﾀｰ', 'オペレーター'],
    ['a\u200bge\u00adn\ufefft', 'agent'],
    ['don’t', "don't"],
    ['  two\n\twords\u00a0\u3000here ', 'two words here'],
  ])('folds %j to %j', (text, folded) => {
    expect(fold(text)).toBe(folded);
  });

  it.each(['किसी से बात', 'น้ำ เจ้าหน้าที่', 'がぎぱ', '상담원', 'мой', '返金', '50%_off, c++?', 'كم؟'])(
    'leaves %j as it is',
    (text) => {
      expect(fold(text)).toBe(text);
    },
  );

  it('cuts short a pile of marks', () => {
    expect(fold(`ก${'\u0e48\u0e38'.repeat(4000)}`)).toHaveLength(31);
  });

  it('changes nothing the second time', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(fold(fold(text))).toBe(fold(text));
      }),
    );
  });

  it('gives one result for every encoding of a text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        expect(fold(text.normalize('NFD'))).toBe(fold(text.normalize('NFC')));
      }),
    );
  });
});
