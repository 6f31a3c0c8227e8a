import type { Vocabulary } from '../roles';

export const italian: Vocabulary = {
  verbLast: false,
  stacksNouns: false,
  phrases: {
    human: `
      [essere] umano, umana, umani,
      (persona|operatore|qualcuno|agente) [di] (vera|vero|reale|fisica|fisico|dal vivo),
      (vera|vero) (persona|operatore), persone (vere|reali), in carne (e|ed) ossa,
      assistenza umana, chat dal vivo, (aiuto|supporto|servizio|contatto|intervento) umano`,
    staff: `
      operat(ore|ori|rice), agente, agenti, consulente, responsabile, addett(o|a), rappresentante,
      supervisore, dirett(ore|rice), titolare, manager, impiegat(o|a), commess(o|a), dipendente,
      tecnico, espert(o|a), specialista, incaricato, referente, (tuo|suo|un) (capo|superiore),
      (il|del) personale, (servizio|assistenza|supporto) (clienti|tecnico|tecnica),
      amministrazione, reparto, la persona (responsabile|incaricata), direzione, gestore,
      proprietari(o|a), segreteria, centralino, venditore, moderatore, amministratore, reception`,
    someone: `
      qualcuno [altro], qualcun altro, qlcn, qlcuno, persona, assistenza, supporto, assistente,
      staff, team, (un|tuo|suo) collega, ufficio`,
    talk: `
      parlar(e|ne|ci), parlar, parla con, chattare, comunicare, interagire, contattare, contatto,
      sentire, chiamare, chiama, passa(mi|temi|rmi), mi (passi|passa|passate),
      mi (puoi|può|potete) passare, collega(mi|temi|rmi), connett(imi|ermi), contatt(a|ate),
      chiamate, inoltra(mi|temi), indirizzami`,
    transfer: `trasferi(scimi|temi), trasferirmi`,
    want: `
      voglio, vorrei, volevo, desidero, bisogno, serve, necessito, preferisco, preferirei, esigo,
      pretendo, chiedo, richiedo, cerco, gradirei, dammi, datemi, avere, aspetto, attendo,
      aspettando, ho (detto|chiesto), trasferisci, trasferire`,
    please: `per (favore|cortesia|piacere), perfavore, cortesemente, gentilmente`,
    help: `aiutarmi, aiuto (di|da), mi (aiuti|aiuta), aiutare`,
    respond: `
      [mi] (risponda|risponde), mi (contatti|ricontatti), rispondere, rispondermi, contattarmi,
      mi (chiamasse|richiamasse|contattasse|rispondesse), ricontattarmi, intervenire, intervenga`,
    present: `
      [non] c'è, ci sono, disponibil(e|i), in linea, online, lì, qui, è (disponibile|online)`,
    bot: `
      ia, intelligenza artificiale, assistente virtuale, risponditore,
      (risposta|risposte|messaggi) automatic*`,
    machine: `macchina, computer`,
    enough: `
      basta, stuf(o|a), stanc(o|a), invece (di|del), niente, sono (stuf|stanc)(o|a), smettila,
      smettetela, smetti, mi rifiuto, odio`,
    not: `non, no, senza, nessun, mai, non parlo`,
    aside: `
      sto parlando, ho (già|appena), dopo, grazie (per|di), (bot|robot|macchina) o, corriere,
      fattorino, autista`,
    being: `sei, siete, lei è, sono, sembri, quant(i|e)`,
    own: `mio, mia, nostro, nostra`,
    thanks: `grazie, arrivederci`,
    request: `
      [ri]chiamatemi, [ri]contattatemi, telefonatemi, essere (richiamat*|ricontattat*|contattat*),
      (potete|potreste|può) (chiamarmi|richiamarmi|telefonarmi),
      mi (potete|potreste|può) [ri]chiamare, non voglio parlare con te,
      con chi (posso|devo) parlare, a chi (posso|devo) rivolgermi, parlar(e|ne) (al|per) telefono,
      parlar(e|ne) a voce`,
    alone: `[ri]chiamami, [ri]chiamarmi, mi [ri]chiam(i|ate), [non] c'è nessuno`,
    link: `e, ma, o, perché, che, cui, per, riguardo, se, su, quando`,
    filler: `
      un, uno, una, il, lo, la, l, i, qualche, altro, altra, questo, vostr(o|a|i), tuo, di, del,
      dello, della, dell, dei, a, ad, al, all, con, col, in, da, io, mi, ho, si, posso, può, puoi,
      potete, potrei, potrebbe, possa, poter, è possibile, come [faccio], non riesco, metti,
      mettimi, mettetemi, mettermi, subito, ora, adesso, urgente, urgentemente, direttamente, solo,
      più, ciao, salve, buongiorno, buonasera, sì, ver(o|a|i), anche, finalmente, immediatamente,
      allora, magari, pronto, scusi, scusa, ehi, proprio, usare, davvero`,
    other: `
      operatore (telefonico|mobile|turistico), agente (immobiliare|di viaggio), (a|di|per) persona,
      (errore|corpo|consumo) umano, capelli umani, la persona,
      (trasferisci|trasferire) a (qualcuno|una persona|un'altra persona)`,
  },
};
