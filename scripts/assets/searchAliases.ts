/* Texts that find a term of the search index, but that the app never displays. */

/** The phrases that tell homophones apart in speech. Each ends with its surname. */
// prettier-ignore
const CHARACTER_DESCRIPTIONS = [
  '弓长张', '弓長張', '立早章', '耳东陈', '耳東陳', '禾呈程', '木子李', '十八子李', '口天吴', '口天吳',
  '古月胡', '双木林', '雙木林', '草头黄', '草頭黃', '三横王', '三橫王', '三点水汪', '三點水汪', '言午许',
  '言午許', '双人徐', '雙人徐', '木易杨', '木易楊', '文刀刘', '卯金刀劉', '双口吕', '雙口呂', '干钩于',
  '干鉤于', '美女姜', '水工江', '关耳郑', '二马冯', '二馬馮', '走肖赵', '走肖趙',
];

/** Other characters that plaques and headstones use in a hall name: 颖川 for 颍川, 宏农 for 弘农. */
const CLAN_NAME_VARIANTS: Readonly<Record<string, readonly string[]>> = {
  颍川: ['颖川', '穎川', '頴川'],
  荥阳: ['荣阳', '榮陽'],
  弘农: ['宏农', '宏農'],
  巨鹿: ['钜鹿'],
  渤海: ['勃海'],
  琅琊: ['琅邪', '瑯琊'],
  敦煌: ['燉煌'],
  庐江: ['卢江', '盧江'],
};

/** The surnames that each Hangul form stands for, separated by spaces. */
// prettier-ignore
const SURNAMES_BY_HANGUL = {
  갈: '葛', 강: '姜 康', 계: '桂', 고: '高', 공: '孔', 곽: '郭', 구: '具 丘', 권: '权', 금: '琴',
  기: '奇', 길: '吉', 김: '金', 나: '罗', 남: '南', 남궁: '南宫', 노: '鲁 卢', 대: '大', 도: '都',
  독고: '独孤', 라: '罗', 량: '梁', 려: '吕', 렴: '廉', 로: '鲁 卢', 류: '柳 刘', 륙: '陆',
  리: '李', 림: '林', 마: '马', 맹: '孟', 명: '明', 모: '毛 牟', 목: '睦', 문: '文', 민: '闵',
  박: '朴', 반: '潘', 방: '方', 배: '裴', 백: '白', 범: '范', 변: '卞 边', 복: '卜', 봉: '凤 奉',
  빈: '宾', 사: '史', 사공: '司空', 상: '尚', 서: '徐', 서문: '西门', 석: '石 昔', 선우: '鲜于',
  설: '薛', 성: '成', 소: '苏', 손: '孙', 송: '宋', 순: '荀', 신: '申 慎 辛', 심: '沈', 안: '安',
  양: '梁 杨', 어: '鱼', 엄: '严', 여: '吕 余', 연: '延', 염: '廉', 예: '芮', 오: '吴', 옥: '玉',
  왕: '王', 우: '禹', 원: '袁 元', 위: '魏 韦', 유: '俞 柳 刘 庾', 육: '陆', 윤: '尹', 음: '阴',
  이: '李', 인: '印', 임: '任 林', 장: '蒋 张 章', 전: '田 全', 정: '郑 丁 程', 제: '诸',
  제갈: '诸葛', 조: '赵 曹', 주: '周 朱', 지: '池 智', 진: '陈 秦', 차: '车', 채: '蔡', 천: '千',
  최: '崔', 추: '秋', 탁: '卓', 태: '太', 팽: '彭', 평: '平', 하: '何 夏', 한: '韩', 함: '咸',
  허: '许', 현: '玄', 호: '扈', 홍: '洪', 황: '黄', 황보: '皇甫',
};

export function listCharacterDescriptions(characters: string): string[] {
  return CHARACTER_DESCRIPTIONS.filter((phrase) => phrase.at(-1) === characters);
}

export function listClanNameVariants(baseName: string): readonly string[] {
  return CLAN_NAME_VARIANTS[baseName] ?? [];
}

export function listHangulForms(hanzi: string): string[] {
  return Object.entries(SURNAMES_BY_HANGUL)
    .filter(([, surnames]) => surnames.split(' ').includes(hanzi))
    .map(([hangul]) => hangul);
}
