import type { Vocabulary } from '../roles';

export const indonesian: Vocabulary = {
  verbLast: false,
  stacksNouns: false,
  phrases: {
    human: `
      manusia[nya],
      (orang|org|cs|admin|agen|manusia) [yang|yg] (asli|beneran|sungguhan|betulan|nyata|real),
      agen langsung`,
    staff: `
      cs[nya], operator[nya], agen[t], petugas[nya], staf[f|nya], karyawan[nya], pegawai[nya],
      manajer[nya], manager[nya], supervisor, spv, atasan[nya|mu], owner[nya], pemilik[nya],
      (customer|costumer|kastemer) (service|servis|servicenya),
      (layanan|dukungan) (pelanggan|konsumen), tim (support|dukungan|cs), perwakilan, teknisi,
      konsultan, penanggung jawab, adminnya, orangnya, manajemen[nya], pimpinan[nya], bos[nya],
      resepsionis, sales[nya], pengelola, moderator, kasir`,
    someone: `orang [lain], org, seseorang, admin, mimin, penjual[nya], seller, tim, support`,
    talk: `
      [ber]bicara, ngomong, [me]ngobrol, chat[ting] (dengan|dgn|sama|sm|ke|langsung),
      (hubung|sambung|alih|terus)(kan|in), di(hubung|sambung|alih|terus)(kan|in),
      menghubung(i|kan), hubungi, terhubung, tersambung, sambung, kontak, panggil[kan|in],
      [ber]komunikasi, konsultasi, (dilayani|dibalas|dibales|dijawab|ditangani), tanya langsung,
      (komplain|lapor|tanya) (ke|sama)`,
    want: `
      mau, mo, ingin, pengen, pengin, pingin, pgn, butuh, perlu, minta, mana, cari, oper, ganti ke,
      chat, telepon, telpon, nunggu[in], menunggu, (sudah|udah) (mau|minta), saya bilang, kasih,
      mending, lebih baik`,
    please: `tolong, tlg, mohon, dong, donk, plis, pliss`,
    help: `bantu, membantu, dibantu, bantuan, balas, bales, jawab, respon, melayani`,
    respond: `[di]ambil alih`,
    present: `ada[kah], (gak|ga|nggak|tidak) ada, online, tersedia, aktif, standby`,
    bot: `
      mesin, botnya, (balasan|jawaban|pesan|balas|chat) (otomatis|template), auto (reply|replay),
      asisten virtual, (sama|dengan|dgn|pakai|pake|dijawab|dibalas) ai`,
    enough: `
      capek, cape, bosan, bosen, males, malas, stop, matikan, matiin, cukup, berhenti, hentikan`,
    not: `
      (tidak|tdk|tak|gak|ga|gk|nggak|ngga|enggak) (mau|ingin|perlu|usah|butuh|jadi), gamau, gausah,
      gaperlu, jangan [pakai|pake], jgn, bukan, tanpa, ogah`,
    aside: `
      (kamu|anda|ini) (manusia|orang|bukan),
      (kamu|anda|ini) (orang|manusia) (asli|beneran|sungguhan), sudah, udah, sdh, udh, tadi,
      kemarin, nanti, sebagai, setelah, (bot|robot) (atau|apa), kurir[nya], driver[nya], besok,
      (ini|apakah) saya [sedang|lagi] (bicara|berbicara|ngomong), (saya|aku) bukan`,
    thanks: `terima kasih, terimakasih, makasih, mksh, trims`,
    request: `
      (tolong|mohon|bisa|minta) (telepon|telpon|telp|tlp|hubungi) (saya|aku|balik),
      (minta|mau|bisa|ingin) (ditelepon|ditelpon), (lewat|via) (telepon|telpon) (aja|saja),
      (bicara|ngomong) (lewat|via|di) (telepon|telpon), (sambung|hubung)(kan|in) [saya] ke bagian,
      alih(kan|in) [saya] ke bagian, ada yang [bisa] (balas|bales|melayani)`,
    alone: `(telepon|telpon|telp|hubungi) (saya|aku|balik)`,
    link: `
      dan, tapi, atau, karena, soalnya, soal, tentang, mengenai, untuk, buat, kalau, kalo, yang,
      yg`,
    filler: `
      dengan, dgn, dg, sama, sm, ama, ke, kepada, dari, oleh, di, saya, sy, aku, gue, gw, kami,
      anda, kamu, seorang, nya, ini, bisa[kah], bs, boleh[kah], apa[kah], bagaimana, gimana,
      cara[nya], langsung, sekarang, segera, cepat, aja, saja, ya, yah, deh, sih, nih, kah, lagi,
      gak, ga, gk, nggak, tidak, kak, ka, min, gan, mas, mbak, pak, bu, halo, hai, permisi, sini,
      sana, disini, disana, pihak, bagian, diajak, pakai, pake, nomor`,
    other: `
      (jadi|menjadi|daftar) agen, agen (travel|resmi|pulsa|jne), operator (seluler|kartu),
      (biaya|potongan) admin, (satu|dua|per|berapa) orang, orang tua,
      (atasan|manajer|karyawan) saya, rambut manusia,
      (halo|hai|hi|hallo|pagi|siang|sore|malam|permisi|ok|oke|kak) (admin|mimin), kasih ke`,
  },
};
