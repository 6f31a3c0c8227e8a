import type { Vocabulary } from '../roles';

export const portuguese: Vocabulary = {
  verbLast: false,
  stacksNouns: false,
  phrases: {
    human: `
      [ser] humano[s], humana, umano,
      (pessoa|pessoas|gente|alguém|atendente) (real|reais|de verdade), de carne e osso,
      atendimento (humano|humanizado|pessoal|personalizado), (chat|atendimento|agente) ao vivo,
      (ajuda|assistência) humana`,
    staff: `
      atendente[s], atendent, atendende, agente[s], operador[es], representante, consultor[a],
      vendedor[a], gerente, supervisor[a], responsável, funcionári(o|a|os), especialista, analista,
      técnico, colaborador[a], assessor[a], recepcionista, secretária, dono, ouvidoria, sac,
      (seu|teu|um) (chefe|superior), suporte técnico,
      (atendimento|apoio|serviço|suporte) ao (cliente|consumidor), central de atendimento,
      (equipe|equipa) de (suporte|apoio), gerência, direção, diretor[a], administração, recepção,
      coordenador[a], encarregado, gestor[a], moderador, proprietário, telefonista, a dona`,
    someone: `
      alguém, algm, alguen, pessoa, pesoa, suporte, atendimento, equipe, equipa, assistente,
      financeiro, setor, vendas, moça, moço, rapaz`,
    talk: `
      falar, fala com, flr, falo com, conversar, contatar, contactar, contato, contacto, conectar,
      conect(a|e), (transfere|transfira|passa|passe|encaminha|encaminhe) [me] (para|pra|pro),
      ser transferid(o|a), chama[r], chame, (ligar|ligue me) (para|pra|pro|a),
      me (atender|atenda|atende), atendid(o|a) por, contat(a|e), contact(a|e),
      me (manda|mande|leva|leve|coloca|coloque|joga) (para|pra|pro|com),
      (liga|passa|passe) me (a|ao|para),
      me (passa|passe|passar|encaminha|encaminhe|encaminhar|direcione|direciona), transferid(o|a),
      flar, me põe com`,
    transfer: `me (transfere|transfira|transferir)`,
    want: `
      quero, qro, kero, queria, queremos, preciso, precisava, precisa, necessito, gostaria,
      gostava, desejo, prefiro, exijo, solicito, cadê, kd, aguardando, esperando,
      transferir [para|pra|pro], eu disse, pedi`,
    please: `por (favor|gentileza), pfv, pfvr, pf, porfavor, sff, se faz favor`,
    help: `ajuda de, resolver, me (ajudar|ajude|ajuda), ajudar`,
    respond: `
      [me] (responder|responda|responde), me (ligasse|atendesse|retornar|retorne),
      (entrar|entre|entrasse) em contato comigo, atendendo, atender, falar comigo,
      (entre|entrasse) em contato`,
    present: `
      [não] tem, [não] há, existe, teria, aí, disponível, disponíveis, online, aqui, está, tá`,
    bot: `
      robô[s], ia, inteligência artificial,
      (assistente|atendente|atendimento) (virtual|automático|eletrônico),
      (resposta|respostas|mensagem|mensagens) automátic*, (resposta|respostas) de (robô|bot)`,
    machine: `máquina, computador`,
    enough: `
      chega, cansei, cansad(o|a), fart(o|a), basta, odeio, (em vez|ao invés) de, nada de,
      não aguento, (para|pare|parem) de, me recuso`,
    not: `não, n, nem, sem, nunca, dispenso, não quero que`,
    aside: `
      (estou|tô) (falando|a falar), acabei de, vou, depois de, obrigad(o|a) (por|pelo),
      [já] consegui, (robô|bot|máquina) ou, entregador, motoboy, motorista, estafeta`,
    being: `
      (você|vc|tu|isso) [não] (é|eh|és), [não] sou, parece, (gostaria de|quero|queria) ser,
      quant(os|as)`,
    own: `meu, minha, nosso, nossa`,
    thanks: `obrigad(o|a), obg, valeu, vlw, tchau`,
    request: `
      (pode|podem|poderia|poderiam) me (ligar|telefonar), (pode|podem) ligar (me|para mim|pra mim),
      me liguem, liguem me, me (liga|ligue) (no|nesse|neste|agora|quando|hoje|amanhã),
      não quero falar (com você|com vc|contigo), (quero|aguardo|solicito|receber) uma ligação,
      com quem [eu] (falo|posso falar|devo falar|consigo falar),
      (falar|conversar) (por|pelo|ao|no) (telefone|ligação), (falar|conversar) com gente,
      (solicito|quero|aguardo) [um] contato telefônico,
      (retorna|retorne|retornar|retornem) (a|minha) ligação`,
    alone: `
      me (liga|ligue|ligar), (liga|ligue) (me|pra mim|para mim), não (tem|há) ninguém [aí],
      ninguém [vai] me (atender|atende)`,
    link: `e, mas, ou, porque, pq, que, quem, sobre, se, quando, pois`,
    filler: `
      um, uma, o, a, os, as, algum, alguma, outro, outra, nenhum, esse, este, desse, deste, de, do,
      da, dos, com, c, cm, para, pra, pro, p, ao, em, no, na, por, seu, sua, seus, me, eu, você,
      vc, vocês, vcs, posso, pode[m], poderia[m], possa, [não] consigo, (tem|há) como, como [faço],
      é possível, dá, já, agora, logo, urgente, direto, diretamente, só, mais, mesmo, oi, olá,
      bom dia, boa (tarde|noite), estou, real, também, dessa, desta, essa, essas, dessas, rápido,
      imediatamente, urgentemente, pessoalmente, então`,
    other: `
      agente (de viagens|de viagem|imobiliário), (por|em) pessoa, pessoa (física|jurídica),
      (recursos|direitos) humanos, (cabelo|erro|consumo|corpo) humano,
      transferir (para|pra) (outra pessoa|uma pessoa|alguém), suporte (para|pra|de)`,
  },
};
