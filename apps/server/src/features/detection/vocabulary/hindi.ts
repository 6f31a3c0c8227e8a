import type { Vocabulary } from '../roles';

// Devanagari and Latin script together, with the English words that Hindi chats are full of.
export const hindi: Vocabulary = {
  verbLast: true,
  stacksNouns: false,
  phrases: {
    human: `
      इंसान[ों], इन्सान, मानव, मनुष्य, ह्यूमन, (असली|वास्तविक|रियल|जीवित) (व्यक्ति|आदमी|बंदे|पर्सन),
      लाइव (एजेंट|चैट|सपोर्ट), insaan, insan, manushya,
      (asli|real|actual|zinda) (aadmi|admi|banda|bande|vyakti|person)`,
    staff: `
      एजेंट, एजेन्ट, प्रतिनिधि, अधिकारी, कर्मचारी, मैनेजर, मेनेजर, प्रबंधक, सुपरवाइजर, ऑपरेटर, एग्जीक्यूटिव, सीनियर,
      स्टाफ, मालिक, सलाहकार, विशेषज्ञ, (कस्टमर|ग्राहक) (केयर|सर्विस|सपोर्ट|सेवा|सहायता), (सपोर्ट|सहायता) टीम,
      agent, ajent, executive, representative, pratinidhi, adhikari, karmchari, karamchari,
      manager, supervisor, operator, senior, officer, staff, malik, owner,
      (customer|custmer|costumer|coustomer|kastamar) (care|kear|service), support team, department,
      management, मैनेजमेंट, incharge, team leader, advisor, expert, एक्सपर्ट, अफसर, हेल्पलाइन,
      (apne|aapke|अपने) (boss|बॉस)`,
    someone: `
      किसी [और], कोई, व्यक्ति, आदमी, बंदे, बंदा, टीम, सपोर्ट, kisi [aur|or], kisise, kissi, koi, aadmi,
      admi, banda, bande, vyakti, person, team, support`,
    talk: `
      बात, बातचीत, संपर्क, कनेक्ट, जोड़(ो|ें|िए|िये), जोड़, मिला(ओ|इए|एं), बुला(ओ|इए|इये|एं), बुला, baat, bat,
      baath, bt, sampark, jod[o|e|iye], milao, milaiye, milwao, bula[o|iye], (se|से) (chat|चैट),
      (call|chat|कॉल|चैट) (transfer|ट्रांसफर),
      (ko|को|pe|par) (transfer|ट्रांसफर) (karo|kro|kijiye|kare|kar do|करो|करें|कीजिए),
      (connect|contact) (kar*|kr|kro|krna|krwao|krdo|kijiye|ho|hona|kaise), me transfer karo,
      (ke paas|के पास) (bhejo|भेजो)`,
    want: `
      चाहिए, चाहिये, चाहता, चाहती, जरूरत, chahiye, chaiye, chahie, chahye, chahta, chahti, zarurat,
      jarurat, zaroorat, jaroorat, (wait|intezar|intzar|इंतजार) (kar|kr|कर) (raha|rahi|rha|रहा|रही),
      maine (bola|kaha), मैंने (बोला|कहा)`,
    please: `कृपया, प्लीज, kripya`,
    help: `
      (मदद|सहायता) (चाहिए|करे), (madad|help) (chahiye|kare),
      (madad|help|मदद|सहायता) (kar sakta|karega|कर सकता|करेगा)`,
    respond: `
      (reply|jawab) (kare|karo|do|de), जवाब (दे|दो), (reply|jawab) (karega|dega),
      (call|phone|कॉल|फोन) (kar sakta|karega|कर सकता|करेगा)`,
    present: `है क्या, उपलब्ध, मौजूद, (hai|he|h) (kya|kia), available, online, milega, मिलेगा`,
    bot: `बॉट, बोट, रोबोट, चैटबॉट, एआई, (auto|automatic|automated) (reply|message|msg), ai se`,
    machine: `मशीन, कंप्यूटर, machine, computer`,
    enough: `
      बंद (करो|करें|कीजिए), हटाओ, band (karo|kro|kijiye), hatao, pareshan, (तंग आ|थक|परेशान),
      tang (aa|aagaya), thak (gaya|gayi), (bhejna|भेजना) (band|बंद)`,
    not: `नहीं, नही, मत, बिना, nahi, nahin, nhi, nai, nahee, mat, bina`,
    aside: `
      हुई, हो (गई|गयी|चुकी), कर (ली|चुका|चुकी|रहा|रही|लूंगा), की थी, ने, (आप|तुम) (इंसान|बॉट|रोबोट),
      (इंसान|बॉट|रोबोट) हो, नहीं हो, hui, huyi, ho (gayi|gai|gyi|chuki), hogayi,
      (kar|kr) (li|chuka|chuki|raha|rahi|lunga|lungi), (ki|kiya|kari) (thi|tha), ne,
      (aap|tum|tu) (insaan|insan|human|bot|robot), (insaan|insan|human|bot|robot) ho,
      (nahi|nhi) ho, delivery (boy|wala|wale), rider, driver,
      (agent|manager|owner|malik|staff|insaan) (hu|hoon|hun)`,
    own: `मेरे, मेरा, mere, mera`,
    thanks: `धन्यवाद, शुक्रिया, dhanyavad, dhanyawad, shukriya`,
    request: `
      (मुझे|मुझको) [वापस] (कॉल|फोन) (करो|करें|करिए|कीजिए|कीजिये|करे|करवाओ), कॉल बैक,
      (tumse|तुमसे) (baat|बात) (nahi|nhi|नहीं) (karni|करनी),
      (मुझे|मुझको) (कॉल|फोन) कर (सकता|सकते|सकती|दो|दें),
      (kisse|kis se|किससे) (baat|बात) (karu|karun|karoon|करूं|करें),
      (callback|call back) (karo|kro|kare|kijiye|chahiye),
      (phone|call|फोन|कॉल) (pe|par|पर|पे) (baat|bat|बात), mujhe call karna,
      (mujhe|muje|mujhko|mereko) [wapas] (call|phone|fone) (karo|kro|kare|karen|karein),
      (mujhe|muje|mujhko|mereko) [wapas] (call|phone|fone) (kariye|kijiye|karwao|kar do|kar sakte)`,
    alone: `
      (कॉल|फोन) (करो|करें|कीजिए), (call|phone) (karo|kro|kijiye|kariye|kare), कोई है, koi (hai|he|h),
      call me`,
    link: `
      और, लेकिन, या, क्योंकि, जिससे, नहीं तो, वरना, aur, lekin, ya, kyunki, jisse, (nahi|nhi) (to|toh),
      warna, (nahi|nhi|नहीं) (mujhe|muje|मुझे)`,
    filler: `
      से, को, के, की, का, साथ, पास, मुझे, मेरी, मैं, हमें, आप, अपने, आपके, आपकी, एक, इस, क्या, कैसे, है, हैं, हूं, हो,
      करो, कर, करें, करना, करनी, दो, सकता, सकती, सकते, अभी, तुरंत, जल्दी, सीधे, ही, भी, तो, यहां, वहां, जी,
      भाई, सर, नमस्ते, हेलो, वाले, असली, se, ko, ke, ki, ka, sath, saath, paas, mujhe, muje, mujhko,
      meri, main, mai, hume, aap, apne, aapke, aapki, ek, is, kya, kaise, hai, he, h, hu, hoon, ho,
      karo, kro, kar, karna, karni, krni, krna, do, sakta, sakti, sakte, abhi, turant, jaldi,
      urgent, direct, bhi, to, na, yaha, yahan, waha, ji, bhai, yaar, sir, mam, namaste, wale,
      walo, asli, real, pe, par, पर, ab, अब, zara, ek baar, bas, mujhse, मुझसे, use`,
    other: `
      (delivery|courier|travel|pickup) (agent|executive|person), (डिलीवरी|ट्रैवल) एजेंट,
      (koi|kisi) (baat|bat), (कोई|किसी) बात, मानव (संसाधन|अधिकार), contact (number|no),
      kisi [aur] ko transfer karo`,
  },
};
