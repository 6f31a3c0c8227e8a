import type { Vocabulary } from '../roles';

export const spanish: Vocabulary = {
  verbLast: false,
  phrases: {
    human: `
      [ser] humano[s], humana, umano, (persona|personas|gente|alguien|asesor|agente|operador) (real|reales|de verdad|en vivo),
      persona (física|viva), de carne y hueso, (atención|asistencia|ayuda|respuesta) (humana|personalizada|personal),
      (chat|soporte|ayuda) en (vivo|directo)`,
    staff: `
      agente[s], ajente, asesor[a|es|as], acesor[a], asesro, aseso, azesor, operador[a|es], representante[s],
      ejecutiv(o|a|os), encargad(o|a), gerente, supervisor[a], responsable, emplead(o|a|os), dueñ(o|a),
      vendedor[a], administrador[a], gestor[a], especialista, técnico, consultor[a], recepcionista,
      dependient(e|a), teleoperador[a], funcionario, (tu|su|un) (jefe|jefa|superior), [d]el personal,
      (atención|servicio|soporte) (al|a|de) (cliente|clientes|público|usuario), servicio de atención,
      (soporte|servicio) técnico, equipo de (soporte|ventas|atención)`,
    someone: `alguien [más], algien, alguein, alguen, persona, soporte, (su|tu|el|vuestro) equipo, personal`,
    talk: `
      hablar[lo|le], ablar, habalr, hablo con, hable con, platicar, charlar, chatear, conversar,
      comunicar[me|nos|se], comuni(came|queme|quenme|ca|cas|can|co|que|ques|quen), contactar[me|se], contacto,
      contáctame con, conectar[me], conéct(ame|eme|enme|as|a), (pásame|páseme|pásenme|pasarme|pasar) (con|a|al),
      me (pasas|pasa|pasan|pases|pase|pasen|pasáis), (ponme|póngame|ponerme|me pones|me pone) con,
      transfi(éreme|érame|éranme), transferirme, me (transfieres|transfiere|transfiera|puedes transferir|puede transferir),
      deriv(ar|arme|ame|eme|as|en), llamar, (me|nos) (atienda|atiende|atiendan|llame|contacte),
      (me|nos) (puede|pueda|podría) (atender|llamar|contactar), atenderme, atendid(o|a) por`,
    want: `
      quiero, kiero, qiero, quero, quisiera, queremos, quería, querría, necesito, nesecito, nesesito, necesitamos,
      ocupo, requiero, deseo, solicito, exijo, prefiero, preferiría, gustaría, busco, urge, dame, deme, denme,
      pásame, páseme, pásenme, transferir, por (favor|fa|fis), porfa[vor], porfis, xfa[vor], x favor,
      hace falta, es necesario, esperando`,
    help: `
      me (ayude|responda|conteste|asesore), me (puede|pueda|podría) (ayudar|responder|asesorar),
      ayudarme, (ayuda|atención|asistencia) de, revise`,
    present: `[no] hay, habrá, ahí, allí, disponible[s], en línea, conectad(o|a), tienen, tienes`,
    bot: `
      máquina[s], contestador[a], ia, inteligencia artificial, computadora, grabación, asistente virtual,
      (respuesta|respuestas|mensaje|mensajes) automátic*`,
    enough: `hart(o|a), cansad(o|a), basta, (no|nada) (más|de), desactiva[r], en (vez|lugar) de`,
    not: `no, ni, sin, nunca, tampoco`,
    aside: `
      eres, sos, es usted, usted es, [no] soy, estoy (hablando|chateando), pareces, como un[a], acabo de,
      voy a, después de, gracias por, [ya] pude, (bot|robot|máquina|ia) o`,
    own: `mi, mis, nuestr(o|a)`,
    thanks: `gracias, adiós, chao`,
    request: `
      llámenme, llamadme, (llámame|llámeme) (al|por|cuando|ya|ahora|hoy|mañana), que me (llamen|contacten),
      (pueden|podrían|podéis) llamarme, me (pueden|podrían|podéis) (llamar|marcar),
      (devolver|devolverme|devuelvan|devuélvanme) la llamada, no quiero hablar (contigo|con vos)`,
    alone: `
      llámame, llámeme, llamarme, márcame, márquenme, me (llamas|llaman|puedes llamar), [no] hay nadie [ahí]`,
    link: `y, pero, o, porque, que, q, quien, sobre, para, por, si, cuando, acerca`,
    filler: `
      un, una, uno, el, la, los, las, algún, alguna, alguno, otro, otra, ningún, este, esta, de, del, a, al, con, cn,
      en, su, sus, tu, tus, me, yo, usted, se, puedo, puede[s|n], podría[s|n], podés, pueda, no (puedo|logro|consigo),
      (es|sería) posible, cómo, ya, ahora [mismo], ahorita, urgente, urgentemente, directamente, mejor, solo, más,
      hola, buenas [tardes|noches], buenos días, buen día, oye, disculpa, disculpe, está, aquí, estoy, hoy, maldito, pinche`,
    other: `
      agente (de viajes|inmobiliario|de aduanas|aduanal), operador[a] (móvil|de telefonía|turístico),
      (en|por|la|esa) persona, (recursos|derechos) humanos, (cabello|pelo|error|consumo|cuerpo) humano`,
  },
};
