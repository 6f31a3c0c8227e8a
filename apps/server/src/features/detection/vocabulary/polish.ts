import type { Vocabulary } from '../roles';

export const polish: Vocabulary = {
  verbLast: true,
  phrases: {
    human: `
      człowiek*, (żyw*|prawdziw*|realn*) (osob*|człowiek*|konsultant*|ludźmi), (kimś|kogoś|ktoś) (żyw*|prawdziw*), czat na żywo`,
    staff: `
      konsultant*, konsultanci, konsultantem, konsultanta, kosultant*, doradc*, operator*, agent[a|em|owi|ką], pracownik*, pracownic*, kierowni*, menedżer*,
      menadżer*, manager*, przełożon*, przedstawiciel*, specjalist*, sprzedawc*, właściciel*, szef[a|em], ekspert[a|em],
      obsług* klienta, biur* obsługi [klienta], bok, infolini*, pomoc* techniczn*, dział* (obsługi|reklamacji)`,
    someone: `ktoś, kimś [innym], kogoś [innego], ktokolwiek, kimkolwiek, osob(a|ę|y), obsług(a|ę|i), support*, wsparci(e|em|a)`,
    talk: `
      [po]rozmawiać, [po]gadać, pomówić, [po]pisać z, rozmow(a|ę|y) z, połącz[cie|yć|enie|ysz], przełącz[cie|yć|enie|ysz], łącz, przekieruj[cie], przekierowa(ć|nie),
      skontaktować, skontaktuj[cie], kontakt[u], dodzwonić, zadzwonić do`,
    want: `
      chcę, chciał(bym|abym|em|am), chcemy, potrzebuję, potrzebn(y|a), potrzeb(a|y), trzeba, [po]proszę, prosić, wolę, wolał(bym|abym), żądam, daj[cie], dawaj,
      zawołaj, wezwij, poproś, czekam na`,
    help: `pomóc, pomoże, pomoc[y], odpisać, odpisze, odpowie`,
    present: `jest, tam, dostępn(y|a|i), online`,
    bot: `bot(em|a|ami|ów), robot(em|ami), automat[em|u|ami], maszyn(ą|y), (czat|chat)bot*, sztuczn* inteligencj*, ai, automatyczn* odpowiedzi, wirtualn* (asystent*|doradc*)`,
    enough: `dość, dosyć, wyłącz[cie], zamiast, koniec`,
    not: `nie, bez, niepotrzebny`,
    aside: `[nie] jesteś, [nie] jestem, rozmawiam, czy to, jako, dziękuję za, (botem|robotem|bot) czy`,
    own: `mój, moim, mojego, moją, swoim, naszym`,
    thanks: `dziękuję, dzięki`,
    request: `
      (proszę|prośba) o (telefon|kontakt telefoniczny|oddzwonienie), oddzwoń[cie], oddzwonić, (zadzwoń|zadzwońcie|zadzwonić|zadzwoni) do mnie, do mnie zadzwoni[ć|ł],
      nie chcę z tobą (rozmawiać|gadać|pisać), nie chcę (rozmawiać|gadać|pisać) z tobą`,
    alone: `proszę o kontakt, zadzwońcie, proszę zadzwonić`,
    link: `i, a, ale, albo, lub, bo, że, kto, który, kim, w sprawie, jeśli, żeby`,
    filler: `
      z, ze, do, o, na, od, w, mnie, mi, się, ja, mam, czy, jak, mogę, można, może[sz|cie], mógłbym, mogłabym, da, nie mogę, jakiś, jakimś, jakiegoś, tym, tego, waszym, twoim,
      innym, teraz, natychmiast, pilnie, szybko, już, tylko, bezpośrednio, tu, tutaj, halo, cześć, hej, witam, dzień dobry, tak, niech, jest możliwość`,
    other: `operator* (sieci|komórkow*|płatności), (dla|na) (osoby|osobę), prawa człowieka, człowieku`,
  },
};
