import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { detectHandoff } from './detectHandoff';

const REQUEST = { kind: 'request' };
const anyText = fc.string({ unit: 'binary' });
const word = fc.stringMatching(/^[a-z]{1,10}$/);

describe('keywords', () => {
  it.each([
    ['agent', 'AGENT!!', 'AGENT'],
    ['agent', '😡😡 ＡＧＥＮＴ', 'ＡＧＥＮＴ'],
    ['agent', "où est l'agent ?", 'agent'],
    ['agent', 'magenta, then an a\u200bgent', 'a\u200bgent'],
    ['reclamação', 'tenho uma RECLAMACAO', 'RECLAMACAO'],
    ['RECLAMACAO', 'uma reclamac\u0327a\u0303o.', 'reclamac\u0327a\u0303o'],
    ['strasse', 'Große Straße 4', 'Straße'],
    ['money back', 'my Money...  back, now', 'Money...  back'],
    ['refund!', 'a refund please', 'refund'],
    ['wi-fi', 'the WiFi is down', 'WiFi'],
    ['cant pay', 'I can’t pay', 'can’t pay'],
    ['担当者', 'すぐに担当者をお願いします', '担当者'],
    ['オペレーター', 'ｵﾍﾟﾚｰﾀｰに代わって', 'ｵﾍﾟﾚｰﾀｰ'],
    ['vip', '我是VIP客户', 'VIP'],
    ['상담원', '상담원을 바꿔 주세요', '상담원'],
    ['เจ้าหน้าที่', 'ขอคุยกับเจ้าหน้าที่ค่ะ', 'เจ้าหน้าที่'],
    ['شكوى', 'عندي شَكْوى', 'شَكْوى'],
    ['c++', 'the C++ course', 'C++'],
    ['.*', 'what does .* mean', '.*'],
    ['🆘', 'order 12 🆘🆘', '🆘'],
  ])('finds %j in %j', (keyword, text, matchedText) => {
    expect(detectHandoff(text, [keyword])).toEqual({ kind: 'keyword', keyword, matchedText });
  });

  it.each([
    ['agent', 'magenta icing'],
    ['agent', 'what a gent'],
    ['возврат', 'невозвратный билет'],
    ['कम', 'कमी है'],
    ['money back', 'money is not back'],
    ['c++', 'vitamin c'],
    ['.*', 'anything at all.'],
    ['a.c', 'abc'],
    ['', 'hello'],
    [' \u200b', 'hello there'],
  ])('does not find %j in %j', (keyword, text) => {
    expect(detectHandoff(text, [keyword])).toBeNull();
  });

  it('reports the first keyword of the list, ahead of a request', () => {
    const found = detectHandoff('get me an agent for my refund', ['late', 'refund', 'agent']);
    expect(found).toMatchObject({ kind: 'keyword', keyword: 'refund' });
  });

  it('finds any visible keyword that stands on its own', () => {
    const visible = fc.string({ unit: 'grapheme-ascii' }).filter((text) => text.trim() !== '');
    fc.assert(
      fc.property(visible, (keyword) => {
        const found = detectHandoff(`é ${keyword.toUpperCase()} é`, [keyword]);
        expect(found).toMatchObject({ kind: 'keyword', keyword });
      }),
    );
  });

  it('never finds a keyword inside a longer word', () => {
    fc.assert(
      fc.property(word, word, (keyword, extra) => {
        const found = detectHandoff(`${keyword}${extra} ${extra}${keyword}`, [keyword]);
        expect(found?.kind).not.toBe('keyword');
      }),
    );
  });

  it('returns the matched text exactly, whatever surrounds it', () => {
    fc.assert(
      fc.property(anyText, anyText, (before, after) => {
        const found = detectHandoff(`${before} Devolução ${after}`, ['devolucao']);
        expect(found).toMatchObject({ matchedText: 'Devolução' });
      }),
    );
  });
});

describe('requests for a person', () => {
  it.each([
    'agent please',
    'put me through to someone',
    "I don't want a bot",
    'agnet please',
    'humna',
    'talk to a reprsentative',
    'AGENTTTT',
    'no\nquiero un asesor',
    'hola, mi pedido no llega y ya no sé qué hacer, can I talk to someone',
  ])('hears one in %j, with or without keywords', (text) => {
    expect(detectHandoff(text, [])).toEqual(REQUEST);
    expect(detectHandoff(text, ['refund'])).toEqual(REQUEST);
  });

  it.each([
    'someone used my card',
    'a table for one person',
    'no need for an agent, thanks',
    'my agent will send you the documents',
    '',
    '\u0000\ud800',
  ])('leaves %j with the AI', (text) => {
    expect(detectHandoff(text, [])).toBeNull();
  });

  it('reads to the end of the longest message', () => {
    const story = 'The parcel came late and someone had opened it. '.repeat(330);
    expect(detectHandoff(story, [])).toBeNull();
    expect(detectHandoff(`${story}Get me a manager`, [])).toEqual(REQUEST);
  });

  it('hears a request whatever sentences surround it', () => {
    fc.assert(
      fc.property(anyText, anyText, (before, after) => {
        expect(detectHandoff(`${before}. Let me talk to a human. ${after}`, [])).toEqual(REQUEST);
      }),
    );
  });
});
