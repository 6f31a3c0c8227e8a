import type { Vocabulary } from '../roles';

export const german: Vocabulary = {
  verbLast: true,
  stacksNouns: false,
  phrases: {
    human: `
      (echt*|real*|richtig*|lebend*|menschlich*) (person|personen|mitarbeiter|mensch|menschen),
      menschlich* (hilfe|unterstützung|kontakt|support|wesen|antwort), aus fleisch und blut,
      persönliche beratung, menschen, (ein|mit) mensch`,
    staff: `
      mitarbeiter[in|n], mitarbeitende[n|r],
      (kunden|service|support)(berater|beraterin|betreuer|mitarbeiter|mitarbeiterin), berater[in],
      agent[en|in], operator, ansprechpartner[in], sachbearbeiter[in], vorgesetzte[n|r|m],
      chef[in], manager[in], geschäftsführer[in], (filial|team)leiter[in], leitung, inhaber[in],
      verkäufer[in], techniker, vertreter[in], experte[n], spezialist[en], verantwortliche[n|r],
      angestellte[n|r], personal, kunden(service|dienst|support|betreuung|hotline),
      kunden (service|dienst), buchhaltung, abteilung, geschäfts(leitung|führung), management,
      betreuer[in], moderator, fachmann, zentrale, rezeption, service(team|center), supportteam`,
    someone: `
      jemand[em|en] [anderem|anderen|anderes], irgendjemand[em|en], jmd, person, support, team,
      kollege[n], kollegin, hotline, mensch, service`,
    talk: `
      sprechen, spreche mit, reden, chatten, telefonieren, unterhalten, verbind(e|en|et|ung),
      verbind, verbunden, weiterleit(en|ung), weitergeleitet werden, weiterverbinden, durchstellen,
      (stell|stelle|stellen|leite|leiten|leitet) [sie] mich, kontaktier(e|en), kontakt,
      erreiche[n], anrufen, klären, besprechen, schreiben, gespräch mit, austauschen, starten,
      übergib, übergeben, vermitteln, umleiten, weitergeben`,
    transfer: `mich [bitte] (weiterleiten|weiterverbinden|durchstellen)`,
    want: `
      will, möchte[n], moechte, brauch[e|en], benötige, hätte, wünsche, verlange, suche, bevorzuge,
      lieber, (gib|gebt|geben sie) mir, hol[e|en|t], bekomme[n], nötig, her,
      warte [schon|immer noch] [seit einer stunde|seit stunden|ewig|lange] auf,
      komme ich (zu|an|zum), ich sagte, muss, müsste, ich wollte, kann man`,
    please: `bitte`,
    help: `helfen, weiterhelfen, hilft, hilfe von`,
    respond: `
      [bei mir] melden, antworten, antwortet, übernehmen, kümmern, zurückrufen, anruft, zurückruft,
      meldet`,
    present: `gibt es [keinen|keine], gibt's, da, erreichbar, verfügbar, online, frei, anwesend`,
    bot: `
      roboter[n], ki, künstliche[n|r] intelligenz, automatisch* (antwort|antworten|nachrichten)`,
    machine: `maschine[n], computer, automat[en]`,
    enough: `
      genug, schluss, keine lust, (kein|keinen) bock, statt, anstatt, abschalten, ausschalten,
      satt, nervt, (hör|hört|hören sie) auf`,
    not: `nicht, kein[e|en|em|er], ohne, nie`,
    aside: `
      (spreche|rede|schreibe|chatte) ich, ich werde, danke für, (bot|roboter|maschine|ki) oder,
      wann ist, fahrer, kurier, bote, paketbote, zusteller, spedition, ich konnte`,
    being: `bist du, du bist, sind sie, sie sind, ich bin, bin ich, ist das, als, wie viele`,
    own: `mein[e|em|en|er], unser[e|em|en|er]`,
    thanks: `danke, vielen dank, tschüss`,
    request: `
      (um|einen) rückruf, rückruf (bitte|erbeten|anfordern|vereinbaren), (rufen sie|ruft|ruf) mich,
      mich [bitte|jemand|mal] (zurückrufen|anrufen), (zurückgerufen|angerufen) werden,
      nicht [mehr] mit dir (reden|sprechen|schreiben), mit wem (kann|muss|darf) ich,
      an wen (kann|muss|soll) ich mich, verbinden sie mich, verbinde mich,
      (können|könnten) wir telefonieren, telefonisch (klären|besprechen)`,
    alone: `
      rückruf, [ist] (niemand|keiner|wer) da, ist da (niemand|keiner|wer), bitte zurückrufen,
      bitte (weiterleiten|verbinden|durchstellen)`,
    link: `und, aber, oder, weil, wegen, über, für, dass, wenn, sondern, bezüglich, nicht ich`,
    filler: `
      ein[e|em|en|er], nem, nen, ner, der, die, das, dem, den, diese[m|n|r], andere[m|n|r],
      ihr[e|em|en|er], dein[em|en|er], eur(em|en|er), mit, zu, zum, zur, an, von, vom, aus, auf,
      ich, mich, mir, wir, sie, du, man, sich, euch, ihnen, kann[st], können, könnte[n|st], könnt,
      würde, darf, ist, wie, gern[e], jetzt, sofort, endlich, dringend, direkt, persönlich, mal,
      doch, nur, einfach, auch, noch, mehr, hier, kurz, werden, haben, hallo,
      guten (tag|morgen|abend), moin, servus, ja, zuständige[n|r], schnell, bald, umgehend,
      vielleicht, irgendwie, denn, nun, wirklich, benutzen, nutzen`,
    other: `
      (pro|für eine|eine andere) person, (die|viele|alle|für) menschen, mitarbeiter[in] werden,
      (verkäufer|chef|mitarbeiter|techniker) (will|möchte), jemandem eine`,
  },
};
