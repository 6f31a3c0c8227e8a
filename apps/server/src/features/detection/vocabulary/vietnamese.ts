import type { Vocabulary } from '../roles';

// Folding drops the tones, so most entries are two syllables long to keep their meaning.
export const vietnamese: Vocabulary = {
  verbLast: false,
  stacksNouns: false,
  phrases: {
    human: `(người|ng|nhân viên) (thật|thực|thiệt), con người`,
    staff: `
      nhân viên [tư vấn|hỗ trợ|bán hàng|kỹ thuật], nv [tư vấn], nvien,
      (tư vấn|tổng đài|hỗ trợ|chuyên|điện thoại|kỹ thuật|quản trị) viên, tvv, tổng đài, cskh,
      (chăm sóc|dịch vụ|hỗ trợ) khách hàng, [người] quản (lý|lí), chủ (shop|cửa hàng|quán),
      cấp trên, giám đốc, admin, (người|ng) (phụ trách|đại diện|tư vấn|hỗ trợ|trực|có thẩm quyền),
      (bộ phận|đội|đội ngũ) (hỗ trợ|kỹ thuật), bạn tư vấn, kế toán, (qua|sang|cho|với) bộ phận,
      bên hỗ trợ, lễ tân, (người|nhân viên) bán, trưởng (phòng|nhóm), sếp (ra|bạn|của bạn)`,
    someone: `ai đó, người [khác], nhờ ai [đó]`,
    talk: `
      gặp, nói chuyện, nc với, trò chuyện, trao đổi, (chat|nói|nhắn|nhắn tin|làm việc) (với|vs),
      kết nối, nối máy, liên (hệ|lạc), chuyển (máy|tôi|mình|em), gọi`,
    want: `muốn, cần, yêu cầu, xin, nhờ, chuyển, kêu, đâu [rồi], đợi, (tôi|mình) (nói|bảo) là`,
    please: `làm ơn, vui lòng`,
    help: `
      (hỗ trợ|tư vấn|giúp|trả lời) [cho|giúp] (tôi|mình|em), trả lời, rep, giải quyết,
      tư vấn trực tiếp, vào hỗ trợ`,
    present: `có, ở (đó|đây), online, onl, đang trực, trực, có (đó|đây)`,
    bot: `(với|vs) máy, máy trả lời, người máy, trợ lý ảo, (trả lời|tin nhắn) tự động`,
    enough: `chán, tắt, thay vì, dẹp, (đừng|ngừng) (gửi|nhắn)`,
    not: `(không|ko|k|kh|hông|chẳng|chưa) (cần|muốn|thích|phải), đừng, khỏi`,
    aside: `đã, vừa, sẽ, (bot|máy|robot) hay, shipper, tài xế, bưu tá, mai, đang nói chuyện`,
    being: `(bạn|đây|em|tôi|mình) [có phải] là, (bạn|đây) có phải`,
    thanks: `cảm ơn`,
    request: `
      gọi lại (giúp|giùm|số), có ai (ở đó|ở đây|trực|đang trực|online|hỗ trợ|tư vấn|trả lời),
      không muốn nói chuyện với (bạn|mày),
      gọi (điện|lại|điện lại|điện thoại) cho (tôi|mình|em|anh|chị|tui),
      (chuyển|nối) máy (cho|tới|đến), (nói chuyện|trao đổi) qua điện thoại, gặp bộ phận`,
    alone: `
      có ai, gọi lại, hỗ trợ trực tiếp, gọi cho (tôi|mình|em|anh|chị|tui), gọi (tôi|mình|em) [số]`,
    link: `và, nhưng, hoặc, vì, về, để, nếu, chứ`,
    filler: `
      với, vs, cho, tôi, mình, mk, em, e, anh, chị, tui, bạn, shop, ad, một, của, bên, sang, qua,
      đến, được, đc, không, ko, k, có thể, nào, hãy, giúp, giùm, trực tiếp, ngay, bây giờ, luôn,
      đi, ạ, nhé, nha, ơi, vậy, nữa, này, con, alo, [xin] chào, làm sao, làm thế nào, vào, thử, lẹ,
      nhanh`,
    other: `
      nhân viên (giao hàng|văn phòng), người (nhận|gửi|yêu|nhà|thân|lớn|giao|dùng|mua),
      quản lý (đơn|tài khoản|kho|của tôi), tuyển nhân viên, cho một người, có (người|ai đó) gọi`,
  },
};
