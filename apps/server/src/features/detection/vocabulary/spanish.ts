import type { Vocabulary } from '../roles';

export const spanish: Vocabulary = {
  verbLast: false,
  stacksNouns: false,
  phrases: {
    human: `
      [ser] humano[s], humana, umano,
      (persona|personas|gente|alguien|asesor|agente|operador) (real|reales|de verdad|en vivo),
      persona (física|viva), de carne y hueso,
      (atención|asistencia|ayuda|respuesta) (humana|personalizada|personal),
      (chat|soporte|ayuda) en (vivo|directo)`,
    staff: `
      agente[s], ajente, asesor[a|es|as], acesor[a], asesro, aseso, azesor, operador[a|es],
      representante[s], ejecutiv(o|a|os), encargad(o|a), gerente, supervisor[a], responsable,
      emplead(o|a|os), dueñ(o|a), vendedor[a], administrador[a], gestor[a], especialista, técnico,
      consultor[a], recepcionista, dependient(e|a), teleoperador[a], funcionario,
      (tu|su|un) (jefe|jefa|superior), [d]el personal,
      (atención|servicio|soporte) (al|a|de) (cliente|clientes|público|usuario),
      servicio de atención, (soporte|servicio) técnico, equipo de (soporte|ventas|atención),
      gerencia, administración, recepción, secretari(a|o), director[a], coordinador[a],
      colaborador[a], trabajador[a], moderador[a], cajer(o|a), telefonista, un comercial`,
    someone: `
      alguien [más], algien, alguein, alguen, persona, soporte, (su|tu|el|vuestro) equipo,
      personal, asistencia, apoyo, ventas, facturación, otro departamento,
      (al|el) (departamento|área) de, señorita, asistente, (un|tu) compañero`,
    talk: `
      hablar[lo|le], ablar, habalr, hablo con, platicar, charlar, chatear, conversar,
      comunicar[me|nos|se], contactar[me|se], contáctame con, conectar[me],
      conéct(ame|eme|enme|as|a), me (pasas|pasa|pasan|pases|pase|pasen|pasáis),
      (ponme|póngame|ponerme|me pones|me pone) con, llamar,
      (me|nos) (atienda|atiende|atiendan|llame|contacte),
      (me|nos) (puede|pueda|podría) (atender|llamar|contactar), atenderme, atendid(o|a) por,
      (envíame|mándame|llévame) (con|a),
      (queja|quejarme|reclamo|llamada|consultar|tratar|conversación|comunicación|háblame) con,
      [seguir] (hablando|chateando) con, (pásame|páseme) (a|al),
      (pásenme|pasarme|pasar) (con|a|al), contact(o|a|en), llama (a|al), deriv(ar|arme|eme|as|en),
      me (atendiera|atendiese|llamara|hable), me (da|das) con, llego a, llegar a,
      comuni(queme|quenme|ca|cas|can|co|que|ques|quen)`,
    transfer: `
      transfi(éreme|érame|éranme), transferirme,
      me (transfieres|transfiere|transfiera|puedes transferir|puede transferir), derívame,
      comunícame`,
    want: `
      quiero, kiero, qiero, quero, quisiera, queremos, quería, querría, necesito, nesecito,
      nesesito, necesitamos, ocupo, requiero, deseo, solicito, exijo, prefiero, preferiría,
      gustaría, busco, urge, dame, deme, denme, pásame, páseme, pásenme, transferir, hace falta,
      es necesario, esperando, dije, he dicho, pedí, pido`,
    please: `por (favor|fa|fis), porfa[vor], porfis, xfa[vor], x favor`,
    help: `
      ayudarme, (ayuda|atención|asistencia) de, revise, me ayude, me (puede|pueda|podría) ayudar`,
    respond: `
      [me] (responda|conteste|asesore), me (responde|contesta),
      me (puede|pueda|podría) (responder|contestar|asesorar), responderme, contestarme, atienda,
      atender, se (comunique|contacte) [conmigo], se ponga en contacto, me escriba, atiende`,
    present: `
      [no] hay, habrá, ahí, allí, disponible[s], en línea, tienen, tienes, aquí, acá, está,
      conectad(o|a|os|as)`,
    bot: `
      contestador[a], ia, inteligencia artificial, asistente virtual,
      (respuesta|respuestas|mensaje|mensajes) automátic*`,
    machine: `máquina[s], computadora, ordenador, grabación`,
    enough: `
      hart(o|a), cansad(o|a), basta, (no|nada) (más|de), desactiva[r], en (vez|lugar) de,
      me (cansé|harté), (deja|dejen|para|paren) de, me niego, odio`,
    not: `no, ni, sin, nunca, tampoco`,
    aside: `
      estoy (hablando|chateando), acabo de, voy a, después de, gracias por, [ya] pude,
      (bot|robot|máquina|ia) o, repartidor, mensajero, conductor, transportista, chofer`,
    being: `
      eres, sos, es usted, usted es, [no] soy, pareces, como un[a], (te gustaría|quieres) ser,
      cuánt(os|as)`,
    own: `mi, mis, nuestr(o|a)`,
    thanks: `gracias, adiós, chao`,
    request: `
      llámenme, llamadme, (llámame|llámeme) (al|por|cuando|ya|ahora|hoy|mañana),
      que me (llamen|contacten), (pueden|podrían|podéis) llamarme,
      me (pueden|podrían|podéis) (llamar|marcar),
      (devolver|devolverme|devuelvan|devuélvanme) la llamada, no quiero hablar (contigo|con vos),
      con quién (puedo hablar|hablo|tengo que hablar|me comunico|me puedo comunicar),
      hablar[lo] por (teléfono|llamada), (me comunicas|comunícame|comuníqueme|pásame|páseme) con,
      (solicito|quiero|quisiera|necesito) una llamada`,
    alone: `
      llámame, llámeme, llamarme, márcame, márquenme, me (llamas|llaman|puedes llamar),
      [no] hay nadie [ahí]`,
    link: `y, pero, o, porque, que, q, quien, sobre, para, por, si, cuando, acerca`,
    filler: `
      un, una, uno, el, la, los, las, algún, alguna, alguno, otro, otra, ningún, este, de, del, a,
      al, con, cn, en, su, sus, tu, tus, me, yo, usted, se, puedo, puede[s|n], podría[s|n], podés,
      pueda, no (puedo|logro|consigo), (es|sería) posible, cómo, ya, ahora [mismo], ahorita,
      urgente, urgentemente, directamente, mejor, solo, más, hola, buenas [tardes|noches],
      buenos días, buen día, oye, disculpa, disculpe, estoy, maldito, pinche, real, también,
      ustedes, uds, de una vez, por fin, rápido, inmediatamente, personalmente`,
    other: `
      agente (de viajes|inmobiliario|de aduanas|aduanal),
      operador[a] (móvil|de telefonía|turístico), (en|por|la|esa) persona,
      (recursos|derechos) humanos, (cabello|pelo|error|consumo|cuerpo) humano, dónde está`,
  },
};
