import type { Vocabulary } from '../roles';

export const polish: Vocabulary = {
  verbLast: true,
  stacksNouns: false,
  phrases: {
    human: `
      człowiek*, (żyw*|prawdziw*|realn*) (osob*|człowiek*|konsultant*|ludźmi),
      (kimś|kogoś|ktoś) (żyw*|prawdziw*), czat na żywo`,
    staff: `
      konsultant*, konsultanci, konsultantem, konsultanta, kosultant*, doradc*, operator*,
      agent[a|em|owi|ką], pracownik*, pracownic*, kierowni*, menedżer*, menadżer*, manager*,
      przełożon*, przedstawiciel*, specjalist*, sprzedawc*, właściciel*, szef[a|em], ekspert[a|em],
      obsług* klienta, biur* obsługi [klienta], bok, infolini*, pomoc* techniczn*,
      dział* (obsługi|reklamacji), moderator*, administrator*, dział* obsługi klienta, księgowoś*,
      admin(a|em), dyrektor*, recepcj*, opiekun(em|a), technik(iem), serwisant*, asystent(em|ką),
      dyrekcj*`,
    someone: `
      ktoś, kimś [innym], kogoś [innego], ktokolwiek, kimkolwiek, osob(a|ę|y), obsług(a|ę|i),
      support*, wsparci(e|em|a), ludzie, ludźmi, dział(u|em)`,
    talk: `
      [po]rozmawiać, [po]gadać, pomówić, [po]pisać z, rozmow(a|ę|y) z, połącz[cie|yć|enie|ysz],
      przełącz[cie|yć|enie|ysz], łącz, przekieruj[cie], przekierowa(ć|nie), skontaktować,
      skontaktuj[cie], kontakt[u], dodzwonić, zadzwonić do, mówić, porozmawiam, pogadam,
      (przełącz|przekieruj|połącz) [mnie] na, przekaż[cie], przekazać, przenieś mnie`,
    transfer: `(przełącz|przekieruj)[cie] mnie, mnie (przełączyć|przekierować)`,
    want: `
      chcę, chciał(bym|abym|em|am), chcemy, potrzebuję, potrzebn(y|a), potrzeb(a|y), trzeba,
      prosić, wolę, wolał(bym|abym), żądam, daj[cie], dawaj, zawołaj, wezwij, poproś, czekam na,
      pozwól[cie], czekam [już] [godzinę|od godziny] na, (powiedział|mówił)(em|am)`,
    please: `[po]proszę`,
    help: `pomóc, pomoże, pomoc[y]`,
    respond: `
      odpisać, odpisze, odpowie, odpowiedzieć, odezwie, skontaktuje, oddzwoni, zadzwonić, przejąć,
      przejmie`,
    present: `jest, tam, dostępn(y|a|i), online, są, tu, tutaj`,
    bot: `
      bot(em|a|ami|ów), automat[em|u|ami], (czat|chat)bot*, sztuczn* inteligencj*, ai,
      automatyczn* odpowiedzi, wirtualn* (asystent*|doradc*), robot(em|ami|ów), tego robota,
      automatyczn* wiadomości`,
    machine: `maszyn(ą|y), komputerem`,
    enough: `dość, dosyć, wyłącz[cie], zamiast, koniec, przestań[cie]`,
    not: `nie, bez, niepotrzebny, żadn(ych|ego), nie będę`,
    aside: `rozmawiam, dziękuję za, (botem|robotem|bot) czy, kurier, kierowca, dostawca`,
    being: `[nie] jesteś, [nie] jestem, czy to, jako, kto jest, ilu`,
    own: `mój, moim, mojego, moją, swoim, naszym`,
    thanks: `dziękuję, dzięki`,
    request: `
      oddzwoń[cie], oddzwonić, (zadzwoń|zadzwońcie|zadzwonić|zadzwoni) do mnie,
      do mnie zadzwoni[ć|ł], nie chcę z tobą (rozmawiać|gadać|pisać),
      nie chcę (rozmawiać|gadać|pisać) z tobą,
      z kim (mogę|można) [się] (porozmawiać|rozmawiać|skontaktować|pogadać),
      [po]rozmawiać (przez telefon|telefonicznie), (połącz|połączcie) mnie z,
      (proszę|prośba) o (kontakt telefoniczny|oddzwonienie)`,
    alone: `
      proszę o kontakt, zadzwońcie, proszę zadzwonić, (proszę|prośba) o [pilny] telefon,
      jest (tu|tam) kto`,
    link: `i, a, ale, albo, lub, bo, kto, który, kim, w sprawie, jeśli, żeby`,
    filler: `
      z, ze, do, o, na, od, w, mnie, mi, się, ja, mam, czy, jak, mogę, można, może[sz|cie],
      mógłbym, mogłabym, da, nie mogę, jakiś, jakimś, jakiegoś, tym, tego, waszym, twoim, innym,
      teraz, natychmiast, pilnie, szybko, już, tylko, bezpośrednio, halo, cześć, hej, witam,
      dzień dobry, tak, niech, jest możliwość, jacyś, jakaś, jakąś, też, mną, może, wreszcie,
      w końcu, jednak, po prostu, mógłby, mogłaby, bardzo`,
    other: `
      operator* (sieci|komórkow*|płatności), (dla|na) (osoby|osobę), prawa człowieka, człowieku`,
  },
};
