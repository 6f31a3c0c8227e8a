import type { Vocabulary } from '../roles';

export const turkish: Vocabulary = {
  verbLast: true,
  stacksNouns: false,
  phrases: {
    human: `
      insan[la|a], insan ile, (gerçek|canlı) [bir] (insan*|kişi*|biri*|temsilci*),
      canlı (deste*|yardım*|sohbet*), canlıdeste*, kanlı canlı`,
    staff: `
      temsilci*, temsilci, temsilciye, temsilcisi, temsilcisine,
      müşteri (temsilci*|hizmet*|deste*), operatör[e|le|ü],
      yetkili[ye|yle|yi|niz|nizle|ler|lerle|si|siyle], görevli*, danışman*, yönetici*, müdür*,
      personel*, çalışan(la|ınızla|a), sorumlu[yla|ya], uzman[la|a], satıcı(yla|ya),
      amir(in|inle|inizle), destek (ekib*|hatt*|birim*), teknik deste*, sorumlusu[yla|na],
      (mağaza|işletme|dükkan) sahibi*, muhasebe[ye|yle], yönetim(le|e), patron(la|unla|unuzla),
      resepsiyon*, eleman(la|a), moderatör*, teknisyen*, santral(e|i), patronunu[zu]`,
    someone: `
      biri[yle|ne|si|siyle|sine|leri|leriyle|ni], kişiyle, kimse, destek[le], desteğe,
      ekib(inizle|e), ekiple, birim(e|ine|iyle), departman*`,
    talk: `
      görüş(mek|me|meyi|mem|eyim|elim|ebil*|tür*|ürüm|ücem|eceğim|sem),
      konuş(mak|ma|mayı|mam|ayım|alım|abil*|tur*|urum|ucam|acağım|acak|sam), yazışmak,
      bağla[yın|yınız|r|sana|sanıza|n|nmak|nma|nmam|nırım|nayım|manızı], bağlayabil*, bağlanabil*,
      aktar[ın|ır|sana|ılmak|manızı], aktarabil*, yönlendir[in|ir], yönlendirebil*,
      ulaş(mak|mam|ırım|abil*|amıyorum), iletişim*, irtibat*, (konuş|görüş|yazış)maktan,
      (konuş|görüş)(abileceğim|ebileceğim), ilet[in|ir], iletebil*, (konuşmalı|görüşmeli)*,
      (görüşecek|konuşacak)tım, görüşcem, konuşcam, devre(t|din|der)`,
    transfer: `beni (aktar|aktarın|aktarır)`,
    want: `
      istiyor(um|uz), istiyom, isterim, istiyorm, lazım, gerek[iyor|li], ihtiyacım [var], rica*,
      çağır[ın|ır], çağırabil*, ver[in], bekliyorum, gelsin, dedim, diyorum, istiyordum, istedim,
      isterdim, tercih eder*`,
    please: `lütfen, ltf`,
    help: `yardım (etsin|edebilir|edecek), yardımcı (olsun|olabilir|olacak)`,
    respond: `
      ilgilen(sin|ebilir|ecek), baksın, bakabilir, cevap (versin|verebilir|verecek),
      dönüş (yapsın|yapabilir), arasın, ulaşsın, arayabilir, devral*`,
    present: `var mı, varmı, yok mu, yokmu, orada, orda, müsait, çevrimiçi`,
    bot: `
      bot(la|u|a|tan|larla), robot(la|u|a|tan|larla), yapay zek*, otomatik (mesaj*|cevap*|yanıt*),
      (sanal|dijital) asistan*`,
    machine: `makine[yle], bilgisayarla`,
    enough: `
      bıktım, yeter, sıkıldım, kapat[ın], yerine, (atmayı|göndermeyi) (bırak*|kes*), atma[yın]`,
    not: `
      istemiyor*, istemiyom, istemem, istemedim, (gerek|ihtiyacım) (yok|kalmadı), değil,
      gerekmiyor, bağlama[yın], aktarma[yın]`,
    aside: `
      (insan|robot|bot|kişi|biri) (mısın|musun|mısınız|musunuz|mı|mu),
      gerçek [bir] (insan|kişi|biri) (mısın|mısınız|mı), değil(sin|im), değil misin, görüştüm,
      konuştum, (mı|mu) (konuşuyorum|görüşüyorum), kurye, kargocu, şoför`,
    own: `benim, kendi`,
    thanks: `teşekkür*, sağol*, tşk`,
    request: `
      beni [geri|hemen|acil] (arayın|arar|arasın|arayabil*|arayınız), geri (arayın|arar|aranmak),
      aranmak istiyorum, seninle (konuşmak|görüşmek) istemiyorum, kim(inle|le) (görüş*|konuş*),
      telefon(da|la) (konuşalım|görüşelim|konuşmak|görüşmek|konuşabil*|görüşebil*)`,
    alone: `beni ara, arayın, arar mısınız`,
    link: `ve, ama, veya, çünkü, için, hakkında, yoksa`,
    filler: `
      bir, bi, ile, le, la, ben, beni, bana, bizi, bu, başka, mı, mu, mısın, mısınız, musunuz,
      miyim, nasıl, acil, acilen, hemen, şimdi, artık, direkt, sadece, acaba, merhaba[lar], mrb,
      selam, iyi (günler|akşamlar), alo, ya, evet, burada, ederim, mümkün, den, dan, kullanmak,
      gerçekten`,
    other: `
      yetkili (servis*|satıcı*|bayi*), insan (kaynakları|hakları|saçı), müdürüm*, yöneticim*,
      robot süpürge*, temsilci* teşekkür*`,
  },
};
