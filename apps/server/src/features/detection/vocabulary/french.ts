import type { Vocabulary } from '../roles';

export const french: Vocabulary = {
  verbLast: false,
  stacksNouns: false,
  phrases: {
    human: `
      [être] humain[s|e], (vraie|vrai|véritable|vraies) (personne|personnes|conseiller|agent),
      vrais gens, personne (réelle|physique|vivante), quelqu'un de (réel|vrai|vivant),
      en chair et en os, (agent|chat|conseiller|personne) en direct,
      (aide|assistance|réponse|intervention) humaine,
      (service|support|contact|interlocuteur) humain`,
    staff: `
      conseill(er|ers|ère|é), conseiler, agent[s|e], opérat(eur|eurs|rice), responsable,
      représentant[e], superviseur, gérant[e], manager, direct(eur|rice), employé[e],
      vend(eur|euse), technicien, téléconseiller, interlocuteur, spécialiste, expert,
      collaborateur, (votre|ton|un) (supérieur|patron|chef|commercial), (le|du) personnel,
      (service|support|assistance|relation) (client|clients|clientèle|technique|à la clientèle),
      service après vente, sav, membre de (l'équipe|votre équipe), chargé[e] de clientèle,
      service d'assistance, (centre|service) d'(appel|aide), hotline, modérateur, comptabilité,
      accueil, service (commercial|facturation|réclamation), la direction, secrétaire,
      réceptionniste, standardiste, propriétaire, gestionnaire, préposé[e], administrateur,
      patron[ne]`,
    someone: `
      quelqu'un [d'autre], quelqun, quelquin, qqn, qqun, qq1, kelkun, une [autre] personne,
      support, assistance, (votre|l') équipe, au service, assistant[e], (un|votre) collègue`,
    talk: `
      parler, parlé (à|avec), parlez (à|avec), discuter, échanger, dialoguer, chatter, tchatter,
      communiquer, m'entretenir, joindre, contacter, appeler, appelez,
      en (relation|contact|communication), (passez|passe) moi, me passer, me connecter (à|avec),
      être (transféré|transférée|redirigé), avoir affaire, contact(ez|e), appelle, parle (à|avec),
      joignez, causer, m'adresser à, me plaindre (à|au), que je parle (à|avec), me (passez|passes),
      transfér(ez|er) (ma|cette|la) (demande|conversation), (connectez|connecte) moi,
      (à l'aise|voir ça|voir cela) avec, me (diriger|basculer), transfert (vers|à|au),
      transférer (vers|au)`,
    transfer: `(transférez|transfère|redirigez) moi, me (transférer|rediriger)`,
    want: `
      veux, veut, voudrais, voudrai, voulais, souhaite[rais], [j']aimerais, [j']aimerai, besoin,
      préfère, préférerais, [j']exige, demande, désire, cherche, avoir, obtenir,
      (donnez|donne) moi, j'attends, merci de, [il] [me] (faut|faudrait), jveux, jvoudrais,
      j'ai (dit|demandé)`,
    please: `s'il (vous|te) plaît, svp, stp`,
    help: `m'aider, m'aide, aide d'`,
    respond: `
      me (répondre|réponde|renseigner|contacter), me (répond|recontacter|recontacte|contacte),
      répondre, prendre le relais, au téléphone`,
    present: `
      y a [t] [il], il [n'] y a, ya, là, dispo, disponible[s], en ligne, présent, y at il, yatil,
      ya t il, existe t il, (ya|y a) pas, y a t il pas`,
    bot: `
      ia, intelligence artificielle, automate, répondeur, assistant virtuel,
      (réponse|réponses|message|messages) automatique[s]`,
    machine: `machine, ordinateur`,
    enough: `marre, assez, ras le bol, stop, arrête[z], au lieu, (veux|veut) plus, refuse, déteste`,
    not: `pas [la peine], sans, jamais, inutile, aucun, plus besoin`,
    aside: `
      je viens de, je vais, après, j'ai pu, (j'ai|déjà|avoir) parlé (à|avec),
      (robot|bot|machine) ou, livreur, chauffeur, transporteur, facteur, je parle (à|avec),
      j'ai [déjà] (contacté|appelé)`,
    being: `
      (es|êtes) (tu|vous), tu es, t'es, vous êtes, je suis, (suis|es|êtes) pas, c'est, comme,
      tu (aimerais|veux|voudrais) être, devenir, combien`,
    own: `mon, ma, mes, notre, son`,
    thanks: `merci, au revoir`,
    request: `
      être (rappelé|rappelée|recontacté|recontactée|appelé|appelée), qu'on (me rappelle|m'appelle),
      (rappelez|appelez) moi (au|sur|dès|vite|demain), (pouvez|pourriez) vous m'appeler,
      me rappeler (au|sur|demain), veux pas (te|vous) parler,
      (parler à|joindre|contacter) (mon conseiller|ma conseillère),
      (à|avec) qui (puis je|je peux|dois je|est ce que je peux|peut on) (parler|m'adresser),
      (parler|discuter) (par|au) téléphone, de vive voix, (rappelez|appelez) moi à`,
    alone: `
      (rappelez|appelez|appelle) moi, me rappeler, m'appeler, me rappelle, m'appelle,
      [il] [n'] y a personne`,
    link: `
      et, mais, ou, car, parce, qui, pour, concernant, au sujet, à propos, si, sur, quand, que, je`,
    filler: `
      un, une, le, l, les, des, du, de, d, d'un, à, au, aux, avec, vers, en, ce, cette, autre,
      votre, vos, j, j'ai, j'en ai, me, m, moi, vous, tu, on, ne, n, peux, peut, puis, pouvez,
      pourrais, pourriez, pourrait, puisse, est ce (que|qu), est [il], [c'est] possible, serait il,
      comment, être, mis, mise, mettre, mettez, mets, maintenant, tout de suite, immédiatement,
      vite, urgent, directement, juste, vraiment, plutôt, bonjour, bonsoir, salut, allô, ici,
      (arrive|peux) pas, vrai[s|e], aussi, sont, enfin, rapidement, simplement, alors, bien`,
    other: `
      (me|nous|vous|m'a|m'avez|de|à) conseill(er|é), agent (immobilier|de voyage|nettoyant),
      opérateur (mobile|téléphonique), pour une personne,
      (ressources humaines|cheveux humains|erreur humaine|corps humain), (m'a|a|ont|m'ont) demandé`,
  },
};
