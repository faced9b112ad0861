# Classical lines, and the names whose characters they contain. `source` is a key of sources.yaml.

- source: 诗经
  title: 邶风·静女
  line: 静女其姝，俟我于城隅
  en: The gentle girl is lovely; she waits by the wall.
  names: [静姝, 姝]
- source: 诗经
  title: 邶风·静女
  line: 彤管有炜，说怿女美
  en: The red reed glows, and I delight in its beauty.
  names: [炜彤, 炜, 彤]
- source: 诗经
  title: 曹风·鸤鸠
  line: 其仪一兮，心如结兮
  en: His bearing is constant, and his heart is firm.
  names: [心仪]
- source: 诗经
  title: 曹风·鸤鸠
  line: 淑人君子，其仪一兮
  en: The good and noble are constant in bearing.
  names: [淑仪]
- source: 诗经
  title: 大雅·旱麓
  line: 鸢飞戾天，鱼跃于渊
  en: The kite soars to the sky; fish leap in the deep.
  names: [鸢, 跃]
- source: 诗经
  title: 大雅·既醉
  line: 君子万年，介尔景福
  en: Long life to you, and great blessings.
  names: [景福]
- source: 诗经
  title: 大雅·既醉
  line: 君子万年，介尔昭明
  en: Long life to you, and shining wisdom.
  names: [昭明]
- source: 诗经
  title: 大雅·既醉
  line: 昭明有融，高朗令终
  en: May your light be lasting, high and clear to the end.
  names: [高朗, 明融, 明朗]
- source: 诗经
  title: 大雅·卷阿
  line: 如圭如璋，令闻令望
  en: Like ritual jade, of good name and good standing.
  names: [令闻, 令望]
- source: 诗经
  title: 大雅·卷阿
  line: 凤凰鸣矣，于彼高冈。梧桐生矣，于彼朝阳
  en: The phoenix sings on the ridge; parasol trees grow in the morning sun.
  names: [朝阳, 凤鸣, 桐]
- source: 诗经
  title: 大雅·崧高
  line: 维岳降神，生甫及申
  en: The great peak sent down its spirit, and gave birth to Fu and Shen.
  names: [维岳]
- source: 诗经
  title: 大雅·崧高
  line: 申伯之德，柔惠且直
  en: The virtue of Lord Shen is gentle, kind and upright.
  names: [柔惠]
- source: 诗经
  title: 大雅·崧高
  line: 维申及甫，维周之翰
  en: Shen and Fu are the mainstays of Zhou.
  names: [维翰]
- source: 诗经
  title: 大雅·文王
  line: 周虽旧邦，其命维新
  en: Zhou is an old state, but its mandate is new.
  names: [维新]
- source: 诗经
  title: 大雅·文王
  line: 王国克生，维周之桢
  en: The kingdom bore them, and they are its pillars.
  names: [维桢]
- source: 诗经
  title: 大雅·文王
  line: 穆穆文王，於缉熙敬止
  en: Majestic King Wen, ever bright and reverent.
  names: [敬熙, 熙]
- source: 诗经
  title: 大雅·文王
  line: 永言配命，自求多福
  en: Keep always to your calling, and seek your own blessings.
  names: [永言]
- source: 诗经
  title: 大雅·文王有声
  line: 以燕翼子
  en: To give his children peace and shelter.
  names: [子翼]
- source: 诗经
  title: 大雅·棫朴
  line: 倬彼云汉，为章于天
  en: The vast Milky Way makes a pattern in the sky.
  names: [云汉, 云章, 倬云]
- source: 诗经
  title: 大雅·棫朴
  line: 追琢其章，金玉其相
  en: Finely carved without, gold and jade within.
  names: [玉章]
- source: 诗经
  title: 大雅·烝民
  line: 柔嘉维则。令仪令色
  en: Gentle and good by principle, fine in bearing and in look.
  names: [令仪, 柔嘉, 维则]
- source: 诗经
  title: 大雅·烝民
  line: 既明且哲
  en: He is both clear-sighted and wise.
  names: [明哲, 既明, 哲]
- source: 诗经
  title: 大雅·烝民
  line: 吉甫作诵，穆如清风
  en: Jifu made this song, mild as a clear breeze.
  names: [穆清, 清如]
- source: 诗经
  title: 鲁颂·泮水
  line: 思乐泮水，薄采其芹
  en: Glad by the college pool, we gather its cress.
  names: [思乐, 采芹]
- source: 诗经
  title: 鲁颂·泮水
  line: 允文允武，昭假烈祖
  en: Able in peace and in war, he does honour to his ancestors.
  names: [允文, 允昭]
- source: 诗经
  title: 齐风·著
  line: 尚之以琼华乎而
  en: And he wears pendants of bright jade.
  names: [琼华]
- source: 诗经
  title: 齐风·著
  line: 尚之以琼莹乎而
  en: And he wears pendants of clear jade.
  names: [琼莹]
- source: 诗经
  title: 商颂·那
  line: 汤孙奏假，绥我思成
  en: The heir of Tang calls on them to grant our hopes.
  names: [思成]
- source: 诗经
  title: 商颂·长发
  line: 浚哲维商，长发其祥
  en: Deeply wise was Shang, and long its good fortune.
  names: [其祥, 哲维]
- source: 诗经
  title: 卫风·木瓜
  line: 投我以木桃，报之以琼瑶
  en: Give me a peach, and I return fine jasper.
  names: [之瑶, 瑶]
- source: 诗经
  title: 卫风·淇奥
  line: 瞻彼淇奥，绿竹猗猗
  en: See the bend of the Qi, where green bamboo sways.
  names: [竹猗, 淇]
- source: 诗经
  title: 卫风·淇奥
  line: 如切如磋，如琢如磨
  en: As if cut and filed, as if carved and polished.
  names: [如琢]
- source: 诗经
  title: 卫风·淇奥
  line: 绿竹青青
  en: The green bamboo grows lush.
  names: [竹青]
- source: 诗经
  title: 卫风·硕人
  line: 巧笑倩兮，美目盼兮
  en: Her smile dimples, and her lovely eyes shine.
  names: [盼兮, 倩兮, 巧倩, 倩, 盼]
- source: 诗经
  title: 小雅·车攻
  line: 允矣君子，展也大成
  en: A true gentleman indeed, and great his achievement.
  names: [允成, 展成]
- source: 诗经
  title: 小雅·车舝
  line: 高山仰止，景行行止
  en: Look up to the high mountain; walk the great road.
  names: [景行]
- source: 诗经
  title: 小雅·伐木
  line: 出自幽谷，迁于乔木
  en: Out of the deep valley, up into the tall tree.
  names: [于乔, 乔]
- source: 诗经
  title: 小雅·鹤鸣
  line: 鹤鸣于九皋，声闻于天
  en: A crane calls in the deep marsh and is heard in the sky.
  names: [鹤鸣]
- source: 诗经
  title: 小雅·菁菁者莪
  line: 既见君子，乐且有仪
  en: Having seen the good man, I am glad of his courtesy.
  names: [乐仪, 有仪]
- source: 诗经
  title: 小雅·蓼萧
  line: 既见君子，为龙为光
  en: To have seen the good man is an honour and a glory.
  names: [为光]
- source: 诗经
  title: 小雅·鹿鸣
  line: 呦呦鹿鸣，食野之苹
  en: The deer call to each other, grazing in the meadow.
  names: [鹿鸣]
- source: 诗经
  title: 小雅·鹿鸣
  line: 我有嘉宾，鼓瑟吹笙
  en: 'I have fine guests: strike the zither, play the pipes.'
  names: [嘉笙, 笙]
- source: 诗经
  title: 小雅·鹿鸣
  line: 我有嘉宾，德音孔昭
  en: I have fine guests, whose good name shines.
  names: [德音, 德昭]
- source: 诗经
  title: 小雅·鹿鸣
  line: 鼓瑟鼓琴，和乐且湛
  en: Strike the zithers, for harmony and deep delight.
  names: [和乐, 乐湛]
- source: 诗经
  title: 小雅·鹿鸣
  line: 我有旨酒，以燕乐嘉宾之心
  en: I have good wine to gladden my guests’ hearts.
  names: [嘉乐]
- source: 诗经
  title: 小雅·南山有台
  line: 乐只君子，德音是茂
  en: Joy to the good man, whose good name flourishes.
  names: [德茂]
- source: 诗经
  title: 小雅·桑扈
  line: 君子乐胥，受天之祜
  en: The good man rejoices, blessed by Heaven.
  names: [君乐]
- source: 诗经
  title: 小雅·桑扈
  line: 之屏之翰，百辟为宪
  en: A shield and a pillar, a model for all lords.
  names: [之翰, 翰]
- source: 诗经
  title: 小雅·裳裳者华
  line: 裳裳者华，芸其黄矣
  en: Splendid are the flowers, in their deep yellow.
  names: [芸华]
- source: 诗经
  title: 小雅·斯干
  line: 秩秩斯干，幽幽南山
  en: Clear runs the stream; deep lie the southern hills.
  names: [斯南]
- source: 诗经
  title: 小雅·斯干
  line: 如竹苞矣，如松茂矣
  en: Firm as rooted bamboo, thriving as the pine.
  names: [如松]
- source: 诗经
  title: 小雅·天保
  line: 如月之恒，如日之升
  en: Like the waxing moon, like the rising sun.
  names: [月恒, 恒升, 恒]
- source: 诗经
  title: 小雅·天保
  line: 如松柏之茂，无不尔或承
  en: Like the thriving pine and cypress, ever renewed.
  names: [柏承, 松茂]
- source: 诗经
  title: 小雅·天保
  line: 如川之方至，以莫不增
  en: Like a river coming into flood, ever increasing.
  names: [如川]
- source: 诗经
  title: 小雅·天保
  line: 如山如阜，如冈如陵
  en: Like mountains and hills, like ridges and heights.
  names: [如山]
- source: 诗经
  title: 小雅·湛露
  line: 显允君子，莫不令德
  en: Distinguished and true, the good man has every virtue.
  names: [令德]
- source: 诗经
  title: 召南·甘棠
  line: 蔽芾甘棠，勿翦勿伐
  en: Spare the shady sweet pear; do not cut it down.
  names: [甘棠]
- source: 诗经
  title: 郑风·羔裘
  line: 彼其之子，邦之彦兮
  en: That young man is the finest in the land.
  names: [邦彦, 之彦, 彦]
- source: 诗经
  title: 郑风·女曰鸡鸣
  line: 琴瑟在御，莫不静好
  en: With zithers at hand, all is quiet and well.
  names: [静好]
- source: 诗经
  title: 郑风·野有蔓草
  line: 有美一人，清扬婉兮
  en: There is a beauty, clear-eyed and graceful.
  names: [清婉, 婉]
- source: 诗经
  title: 郑风·野有蔓草
  line: 有美一人，婉如清扬
  en: There is a beauty, graceful and clear-eyed.
  names: [婉如, 婉清]
- source: 诗经
  title: 郑风·有女同车
  line: 有女同车，颜如舜华
  en: The girl in my carriage has a face like hibiscus.
  names: [舜华]
- source: 诗经
  title: 郑风·有女同车
  line: 有女同行，颜如舜英
  en: The girl at my side has a face like hibiscus.
  names: [舜英]
- source: 诗经
  title: 郑风·有女同车
  line: 将翱将翔，佩玉琼琚
  en: She moves as if in flight, her jade pendants swaying.
  names: [佩玉]
- source: 诗经
  title: 郑风·有女同车
  line: 彼美孟姜，洵美且都
  en: That lovely lady is truly fair and refined.
  names: [洵美]
- source: 诗经
  title: 周南·麟之趾
  line: 麟之趾，振振公子
  en: Gentle as the qilin’s tread are these noble sons.
  names: [振麟, 麟]
- source: 诗经
  title: 周南·桃夭
  line: 桃之夭夭，灼灼其华
  en: The peach tree is young, and its blossoms blaze.
  names: [灼华]
- source: 诗经
  title: 周南·桃夭
  line: 桃之夭夭，其叶蓁蓁
  en: The peach tree is young, and its leaves grow thick.
  names: [叶蓁]
- source: 诗经
  title: 周南·桃夭
  line: 之子于归，宜其室家
  en: The bride goes to her new home, and will suit it well.
  names: [宜之]
- source: 诗经
  title: 周颂·桓
  line: 绥万邦，屡丰年
  en: Peace to all lands, and harvest after harvest.
  names: [丰年]
- source: 诗经
  title: 周颂·敬之
  line: 日就月将，学有缉熙于光明
  en: Day by day and month by month, learning grows into light.
  names: [熙明]
- source: 诗经
  title: 周颂·敬之
  line: 敬之敬之，天维显思
  en: 'Be reverent, be reverent: Heaven sees clearly.'
  names: [敬之]
- source: 诗经
  title: 周颂·清庙
  line: 济济多士，秉文之德
  en: The many officers uphold the virtue of King Wen.
  names: [秉文]
- source: 诗经
  title: 周颂·思文
  line: 思文后稷，克配彼天
  en: Accomplished Hou Ji was a match for Heaven.
  names: [思文]
- source: 诗经
  title: 周颂·维清
  line: 维清缉熙，文王之典
  en: Clear and ever bright are the laws of King Wen.
  names: [维清, 清熙]
- source: 诗经
  title: 周颂·载见
  line: 龙旗阳阳，和铃央央
  en: The dragon banners are bright, and the bells chime together.
  names: [和铃]
- source: 诗经
  title: 周颂·振鹭
  line: 振鹭于飞，于彼西雍
  en: A flock of egrets flies over the western marsh.
  names: [振飞, 于飞]
- source: 楚辞
  title: 九歌·东皇太一
  line: 璆锵鸣兮琳琅
  en: The pendants of fine jade ring and chime.
  names: [琳琅]
- source: 楚辞
  title: 九歌·东皇太一
  line: 五音纷兮繁会，君欣欣兮乐康
  en: The five notes mingle, and the Lord is glad and well.
  names: [乐康, 君欣]
- source: 楚辞
  title: 九歌·东皇太一
  line: 蕙肴蒸兮兰藉
  en: We offer fragrant dishes on orchid leaves.
  names: [蕙兰]
- source: 楚辞
  title: 九歌·东皇太一
  line: 疏缓节兮安歌
  en: To a slow beat, they sing serenely.
  names: [安歌]
- source: 楚辞
  title: 九歌·东君
  line: 青云衣兮白霓裳
  en: A coat of blue cloud, a skirt of white rainbow.
  names: [云霓]
- source: 楚辞
  title: 九歌·云中君
  line: 浴兰汤兮沐芳，华采衣兮若英
  en: Bathed in orchid water, in robes as bright as flowers.
  names: [若英, 沐兰, 华采, 若兰]
- source: 楚辞
  title: 九歌·云中君
  line: 烂昭昭兮未央
  en: The radiance shines without end.
  names: [未央]
- source: 楚辞
  title: 九歌·云中君
  line: 与日月兮齐光
  en: As bright as the sun and the moon.
  names: [齐光]
- source: 楚辞
  title: 九章·橘颂
  line: 后皇嘉树，橘徕服兮
  en: Fair tree of heaven and earth, the orange is at home here.
  names: [嘉树]
- source: 楚辞
  title: 九章·橘颂
  line: 秉德无私，参天地兮
  en: Holding to selfless virtue, you stand with heaven and earth.
  names: [秉德]
- source: 论语
  title: 八佾
  line: 从之，纯如也，皦如也，绎如也，以成
  en: The music goes on, pure, clear and unbroken, to its close.
  names: [纯如, 以成]
- source: 论语
  title: 公冶长
  line: 敏而好学，不耻下问
  en: Quick and fond of learning, never ashamed to ask.
  names: [敏学, 敏]
- source: 论语
  title: 公冶长
  line: 老者安之，朋友信之，少者怀之
  en: Give peace to the old, trust to friends and care to the young.
  names: [安之, 怀之, 信之]
- source: 论语
  title: 季氏
  line: 言思忠，事思敬
  en: In speech think of honesty, in work of care.
  names: [思敬]
- source: 论语
  title: 季氏
  line: 视思明，听思聪
  en: In looking think of clarity, in listening of keenness.
  names: [思明]
- source: 论语
  title: 里仁
  line: 见贤思齐焉
  en: When you meet a worthy person, think how to equal them.
  names: [思齐, 思贤]
- source: 论语
  title: 里仁
  line: 君子欲讷于言而敏于行
  en: The noble person is slow to speak and quick to act.
  names: [敏行]
- source: 论语
  title: 里仁
  line: 仁者安仁，知者利仁
  en: The kind rest in kindness; the wise profit by it.
  names: [安仁]
- source: 论语
  title: 里仁
  line: 君子怀德
  en: The noble person cherishes virtue.
  names: [怀德]
- source: 论语
  title: 里仁
  line: 德不孤，必有邻
  en: Virtue is never alone; it always has neighbours.
  names: [德邻]
- source: 论语
  title: 里仁
  line: 吾道一以贯之
  en: One thread runs through my way.
  names: [贯之]
- source: 论语
  title: 述而
  line: 好古，敏以求之者也
  en: I love the past and seek it eagerly.
  names: [敏之, 敏求]
- source: 论语
  title: 述而
  line: 志于道，据于德，依于仁，游于艺
  en: Aim at the Way, stand on virtue, lean on kindness, roam in the arts.
  names: [依仁]
- source: 论语
  title: 述而
  line: 子温而厉，威而不猛，恭而安
  en: The Master was warm yet firm, dignified yet gentle, courteous and at ease.
  names: [子安]
- source: 论语
  title: 述而
  line: 子所雅言，诗、书、执礼
  en: The Master used refined speech for poetry, history and ritual.
  names: [雅言, 诗雅]
- source: 论语
  title: 述而
  line: 文，行，忠，信
  en: Learning, conduct, loyalty and good faith.
  names: [文信]
- source: 论语
  title: 泰伯
  line: 士不可以不弘毅，任重而道远
  en: 'A scholar must be broad and resolute: the load is heavy, the road long.'
  names: [弘毅, 道远, 任远]
- source: 论语
  title: 泰伯
  line: 兴于诗，立于礼，成于乐
  en: Be stirred by poetry, steadied by ritual, completed by music.
  names: [立成]
- source: 论语
  title: 泰伯
  line: 巍巍乎其有成功也，焕乎其有文章
  en: Towering were his achievements, brilliant his culture.
  names: [焕章, 焕文, 焕, 巍]
- source: 论语
  title: 卫灵公
  line: 言忠信，行笃敬
  en: Be honest in word, sincere and respectful in deed.
  names: [敬行]
- source: 论语
  title: 卫灵公
  line: 人能弘道，非道弘人
  en: It is people who make the Way great, not the Way that makes people great.
  names: [弘道]
- source: 论语
  title: 卫灵公
  line: 君子义以为质，礼以行之，孙以出之，信以成之
  en: The noble person is just in substance, courteous in act, modest in speech, and faithful to the end.
  names: [信成]
- source: 论语
  title: 为政
  line: 温故而知新，可以为师矣
  en: Review the old and learn the new, and you can teach.
  names: [知新]
- source: 论语
  title: 为政
  line: 为政以德，譬如北辰
  en: One who leads by virtue is like the Pole Star.
  names: [北辰]
- source: 论语
  title: 先进
  line: 浴乎沂，风乎舞雩，咏而归
  en: Bathe in the Yi, enjoy the breeze, and go home singing.
  names: [咏沂]
- source: 论语
  title: 宪问
  line: 修己以安人
  en: Cultivate yourself, to bring peace to others.
  names: [修安, 以安]
- source: 论语
  title: 学而
  line: 君子务本，本立而道生
  en: Tend the root; when it is firm, the Way grows.
  names: [立本]
- source: 论语
  title: 学而
  line: 与朋友交，言而有信
  en: With friends, be true to your word.
  names: [言信]
- source: 论语
  title: 学而
  line: 夫子温良恭俭让以得之
  en: The Master gains it by being warm, good, courteous, frugal and modest.
  names: [温良]
- source: 论语
  title: 学而
  line: 有朋自远方来，不亦乐乎
  en: 'To have friends come from afar: is that not a joy?'
  names: [亦乐]
- source: 论语
  title: 颜渊
  line: 君子以文会友，以友辅仁
  en: The noble person makes friends through culture, and grows kinder through friends.
  names: [以文, 友仁]
- source: 论语
  title: 颜渊
  line: 君子成人之美
  en: The noble person brings out the best in others.
  names: [成美]
- source: 论语
  title: 阳货
  line: 恭、宽、信、敏、惠
  en: Courtesy, tolerance, good faith, diligence and kindness.
  names: [敏惠]
- source: 论语
  title: 尧曰
  line: 天之历数在尔躬，允执其中
  en: 'The succession rests on you: hold truly to the middle way.'
  names: [允中]
- source: 论语
  title: 尧曰
  line: 不知言，无以知人也
  en: Without understanding words, one cannot understand people.
  names: [知言]
- source: 论语
  title: 雍也
  line: 文质彬彬，然后君子
  en: Refinement and substance in balance make the noble person.
  names: [文彬, 彬然, 彬]
- source: 论语
  title: 雍也
  line: 君子博学于文，约之以礼
  en: The noble person studies widely and is guided by courtesy.
  names: [博文, 以礼, 博约, 文博]
- source: 论语
  title: 雍也
  line: 知者乐水，仁者乐山
  en: The wise delight in water, the kind in mountains.
  names: [乐山, 知乐]
- source: 论语
  title: 雍也
  line: 己欲立而立人，己欲达而达人
  en: Wishing to stand, help others stand; wishing to succeed, help others succeed.
  names: [立人, 立达]
- source: 论语
  title: 雍也
  line: 知之者不如好之者，好之者不如乐之者
  en: Knowing is not as good as loving, nor loving as good as delighting.
  names: [乐知]
- source: 论语
  title: 雍也
  line: 仁者乐山。知者动，仁者静
  en: The kind delight in mountains; the wise are active, the kind are still.
  names: [仁静]
- source: 论语
  title: 子罕
  line: 知者不惑，仁者不忧，勇者不惧
  en: The wise are not confused, the kind not anxious, the brave not afraid.
  names: [知勇, 知仁]
- source: 论语
  title: 子罕
  line: 岁寒，然后知松柏之后凋也
  en: Only in winter do we learn that pine and cypress are last to fade.
  names: [松柏, 寒松]
- source: 论语
  title: 子罕
  line: 仰之弥高，钻之弥坚
  en: The more I look up to it, the higher it is; the more I study it, the firmer.
  names: [仰之]
- source: 论语
  title: 子路
  line: 切切偲偲，怡怡如也
  en: Earnest with one another, and genial.
  names: [怡如, 怡]
- source: 论语
  title: 子路
  line: 君子泰而不骄
  en: The noble person is at ease without being proud.
  names: [君泰]
- source: 论语
  title: 子路
  line: 君子和而不同
  en: The noble person seeks harmony, not sameness.
  names: [君和, 子和]
- source: 论语
  title: 子路
  line: 刚、毅、木、讷近仁
  en: Firmness, resolve, simplicity and reserve are close to kindness.
  names: [毅]
- source: 论语
  title: 子张
  line: 博学而笃志，切问而近思
  en: Learn widely, hold to your purpose, ask earnestly, reflect closely.
  names: [博思]
- source: 孟子
  title: 公孙丑上
  line: 我善养吾浩然之气
  en: I am good at nourishing my flood-like spirit.
  names: [浩然]
- source: 孟子
  title: 公孙丑上
  line: 君子莫大乎与人为善
  en: Nothing is greater than helping others do good.
  names: [与善]
- source: 孟子
  title: 尽心上
  line: 观水有术，必观其澜
  en: 'There is an art to watching water: watch its waves.'
  names: [观澜, 澜]
- source: 孟子
  title: 尽心下
  line: 充实之谓美，充实而有光辉之谓大
  en: To be full of goodness is beauty; to shine with it is greatness.
  names: [美辉]
- source: 孟子
  title: 离娄上
  line: 思诚者，人之道也
  en: To strive for sincerity is the human way.
  names: [思诚]
- source: 孟子
  title: 离娄上
  line: 诚者，天之道也
  en: Sincerity is the way of Heaven.
  names: [天诚, 诚]
- source: 孟子
  title: 梁惠王上
  line: 天油然作云，沛然下雨
  en: Clouds gather, and the rain pours down.
  names: [沛然]
- source: 孟子
  title: 万章下
  line: 集大成也者，金声而玉振之也
  en: A great concert opens with bells and closes with jade chimes.
  names: [振声, 金声]
- source: 礼记
  title: 大学
  line: 大学之道，在明明德
  en: The way of great learning is to let bright virtue shine.
  names: [明德]
- source: 礼记
  title: 大学
  line: 日日新，又日新
  en: Renew yourself each day, and again each day.
  names: [日新, 又新]
- source: 礼记
  title: 大学
  line: 富润屋，德润身
  en: Wealth adorns a house; virtue adorns a person.
  names: [德润]
- source: 礼记
  title: 大学
  line: 静而后能安
  en: From stillness comes peace.
  names: [静安]
- source: 礼记
  title: 大学
  line: 意诚而后心正
  en: When thoughts are sincere, the heart is set right.
  names: [正心]
- source: 礼记
  title: 大学
  line: 克明峻德
  en: He made his lofty virtue shine.
  names: [明峻]
- source: 礼记
  title: 大学
  line: 身修而后家齐
  en: When the self is cultivated, the home is in order.
  names: [修齐]
- source: 礼记
  title: 中庸
  line: 博学之，审问之，慎思之，明辨之，笃行之
  en: Study widely, ask closely, think carefully, judge clearly, act earnestly.
  names: [笃行, 行之]
- source: 礼记
  title: 中庸
  line: 致中和，天地位焉，万物育焉
  en: With balance and harmony, the world is in order and all things grow.
  names: [致和]
- source: 礼记
  title: 中庸
  line: 自诚明，谓之性
  en: Clarity that comes of sincerity is called nature.
  names: [诚明]
- source: 礼记
  title: 中庸
  line: 悠远则博厚，博厚则高明
  en: What reaches far grows broad and deep, and so high and bright.
  names: [悠远, 博远]
- source: 礼记
  title: 中庸
  line: 知远之近，知风之自，知微之显
  en: Know that the far begins near, where the wind starts, and how the subtle shows.
  names: [知微, 知远]
- source: 礼记
  title: 中庸
  line: 溥博如天，渊泉如渊
  en: Broad as the sky, deep as a spring.
  names: [博渊, 博, 渊]
- source: 王维
  title: 汉江临泛
  line: 江流天地外，山色有无中
  en: The river flows beyond earth and sky; the hills come and go in haze.
  names: [江天]
- source: 王维
  title: 积雨辋川庄作
  line: 漠漠水田飞白鹭，阴阴夏木啭黄鹂
  en: Egrets fly over wide paddies; orioles sing in shady summer trees.
  names: [夏木]
- source: 王维
  title: 青溪
  line: 漾漾泛菱荇，澄澄映葭苇
  en: Water chestnuts drift on ripples; reeds are mirrored in clear water.
  names: [映葭, 澄]
- source: 王维
  title: 青溪
  line: 我心素已闲，清川澹如此
  en: My heart has long been at ease, calm as this clear river.
  names: [清川, 素心]
- source: 王维
  title: 山居秋暝
  line: 明月松间照，清泉石上流
  en: The moon shines between the pines; a clear spring runs over stones.
  names: [清泉, 松月, 明泉, 明松]
- source: 王维
  title: 山居秋暝
  line: 空山新雨后，天气晚来秋
  en: After fresh rain in the quiet hills, evening brings autumn.
  names: [新雨, 雨秋]
- source: 王维
  title: 山居秋暝
  line: 竹喧归浣女，莲动下渔舟
  en: Bamboos rustle as the girls come home; lotuses stir as the boats go down.
  names: [莲舟]
- source: 王维
  title: 田园乐
  line: 桃红复含宿雨，柳绿更带朝烟
  en: Peach blossom holds the night’s rain; green willows wear the morning mist.
  names: [含雨]
- source: 王维
  title: 辋川集·木兰柴
  line: 彩翠时分明，夕岚无处所
  en: Bright greens flash into view as the evening mist drifts.
  names: [夕岚, 明岚]
- source: 王维
  title: 辋川集·竹里馆
  line: 深林人不知，明月来相照
  en: Unseen in the deep wood, I have the bright moon for company.
  names: [林月]
- source: 王维
  title: 新晴野望
  line: 新晴原野旷
  en: The sky has cleared over the wide fields.
  names: [新晴]
- source: 王维
  title: 终南别业
  line: 行到水穷处，坐看云起时
  en: I walk to where the water ends, and sit to watch clouds rise.
  names: [云起, 行云]
- source: 王维
  title: 终南山
  line: 白云回望合，青霭入看无
  en: White clouds close behind me; the blue haze fades as I enter.
  names: [望云]
- source: 李白
  title: 渡荆门送别
  line: 月下飞天镜，云生结海楼
  en: The moon is a mirror flying down; clouds build towers over the sea.
  names: [云海, 云飞]
- source: 李白
  title: 峨眉山月歌
  line: 峨眉山月半轮秋，影入平羌江水流
  en: Half an autumn moon over Emei casts its light on the flowing river.
  names: [山月]
- source: 李白
  title: 庐山谣寄卢侍御虚舟
  line: 庐山秀出南斗傍，屏风九叠云锦张
  en: Mount Lu rises beside the Dipper, its nine folds spread like cloud brocade.
  names: [云锦]
- source: 李白
  title: 清平调词
  line: 云想衣裳花想容，春风拂槛露华浓
  en: Clouds recall her robes, flowers her face; dew glistens in the spring wind.
  names: [想容, 云裳, 露华, 春华]
- source: 李白
  title: 清平调词
  line: 若非群玉山头见，会向瑶台月下逢
  en: If not on Jade Mountain, you would meet her on the moonlit Jasper Terrace.
  names: [瑶月, 若瑶]
- source: 李白
  title: 秋登宣城谢朓北楼
  line: 两水夹明镜，双桥落彩虹
  en: Two rivers shine like mirrors; two bridges fall like rainbows.
  names: [明虹]
- source: 李白
  title: 秋登宣城谢朓北楼
  line: 江城如画里，山晓望晴空
  en: The river town is like a painting, under a clear sky at dawn.
  names: [江城, 晓晴]
- source: 李白
  title: 舍利弗
  line: 云间妙音奏
  en: Wonderful music plays among the clouds.
  names: [妙音]
- source: 李白
  title: 听蜀僧濬弹琴
  line: 为我一挥手，如听万壑松
  en: He sweeps the strings, and I hear pines in ten thousand valleys.
  names: [听松]
- source: 李白
  title: 望天门山
  line: 两岸青山相对出，孤帆一片日边来
  en: Green hills rise on both banks, and one sail comes from beside the sun.
  names: [青帆]
- source: 李白
  title: 下终南山过斛斯山人宿置酒
  line: 绿竹入幽径，青萝拂行衣
  en: Green bamboo lines the quiet path; vines brush my clothes.
  names: [青萝]
- source: 李白
  title: 下终南山过斛斯山人宿置酒
  line: 陶然共忘机
  en: Blissful together, we forget the world’s schemes.
  names: [陶然]
- source: 李白
  title: 早发白帝城
  line: 轻舟已过万重山
  en: My light boat has passed ten thousand hills.
  names: [轻舟]
- source: 李白
  title: 赠孟浩然
  line: 高山安可仰，徒此揖清芬
  en: How can I reach so high a mountain? I bow to its pure fragrance.
  names: [清芬]
- source: 杜甫
  title: 春日忆李白
  line: 白也诗无敌，飘然思不群
  en: Li Bai has no rival in verse; his thought soars above the crowd.
  names: [思然, 诗然]
- source: 杜甫
  title: 春日忆李白
  line: 清新庾开府，俊逸鲍参军
  en: Fresh as Yu Xin, dashing as Bao Zhao.
  names: [俊逸]
- source: 杜甫
  title: 春夜喜雨
  line: 好雨知时节，当春乃发生
  en: Good rain knows its season, and comes with the spring.
  names: [知时, 时雨, 知春]
- source: 杜甫
  title: 春夜喜雨
  line: 随风潜入夜，润物细无声
  en: It steals in on the night wind, and softly waters all things.
  names: [润声, 润]
- source: 杜甫
  title: 春夜喜雨
  line: 晓看红湿处，花重锦官城
  en: At dawn, wet red blossoms hang heavy over the Brocade City.
  names: [晓锦]
- source: 杜甫
  title: 绝句
  line: 两个黄鹂鸣翠柳，一行白鹭上青天
  en: Two orioles sing in the willows; a line of egrets climbs the sky.
  names: [青鹭, 一鸣]
- source: 杜甫
  title: 绝句
  line: 窗含西岭千秋雪
  en: My window frames the ancient snow of the western range.
  names: [千雪, 含雪]
- source: 杜甫
  title: 水槛遣心
  line: 细雨鱼儿出，微风燕子斜
  en: Fish rise in the fine rain; swallows slant on the breeze.
  names: [微雨]
- source: 杜甫
  title: 水槛遣心
  line: 澄江平少岸，幽树晚多花
  en: The clear river brims to its banks; quiet trees are full of evening flowers.
  names: [澄江]
- source: 杜甫
  title: 望岳
  line: 会当凌绝顶，一览众山小
  en: One day I shall stand on the summit and see all other hills as small.
  names: [凌山]
- source: 杜甫
  title: 望岳
  line: 造化钟神秀，阴阳割昏晓
  en: Nature gathered its wonders here; the slopes divide dusk from dawn.
  names: [钟秀]
- source: 杜甫
  title: 望岳
  line: 岱宗夫如何，齐鲁青未了
  en: What is Mount Tai like? Its green stretches unending over Qi and Lu.
  names: [岱青]
- source: 杜甫
  title: 严郑公宅同咏竹
  line: 雨洗娟娟净，风吹细细香
  en: Washed clean by rain, the bamboo gives a faint scent in the wind.
  names: [雨娟]
- source: 杜甫
  title: 饮中八仙歌
  line: 皎如玉树临风前
  en: Bright as a jade tree standing in the wind.
  names: [临风]
- source: 孟浩然
  title: 春晓
  line: 春眠不觉晓，处处闻啼鸟
  en: In spring I sleep past dawn, and wake to birdsong everywhere.
  names: [春晓]
- source: 孟浩然
  title: 登岘山亭寄晋陵张少府
  line: 岘首风湍急，云帆若鸟飞
  en: Wind and water race below Mount Xian, and tall sails fly like birds.
  names: [云帆]
- source: 孟浩然
  title: 过故人庄
  line: 绿树村边合，青山郭外斜
  en: Green trees ring the village; blue hills slope beyond the wall.
  names: [青山]
- source: 张若虚
  title: 春江花月夜
  line: 春江潮水连海平，海上明月共潮生
  en: The spring river meets the sea, and the moon rises with the tide.
  names: [海月, 海平]
- source: 王湾
  title: 次北固山下
  line: 潮平两岸阔，风正一帆悬
  en: The tide is full, the banks wide; one sail hangs in a fair wind.
  names: [正帆, 一帆]
- source: 王湾
  title: 次北固山下
  line: 海日生残夜，江春入旧年
  en: The sun rises from the sea before night ends; spring enters the old year.
  names: [海生]
- source: 王之涣
  title: 登鹳雀楼
  line: 欲穷千里目，更上一层楼
  en: To see a thousand miles, climb one more storey.
  names: [千里]
- source: 常建
  title: 题破山寺后禅院
  line: 清晨入古寺，初日照高林
  en: At dawn I enter the old temple, as first light touches the trees.
  names: [初晨, 晨林]
- source: 常建
  title: 题破山寺后禅院
  line: 山光悦鸟性，潭影空人心
  en: Mountain light delights the birds; the pool clears the heart.
  names: [悦心]
- source: 刘禹锡
  title: 秋词
  line: 晴空一鹤排云上，便引诗情到碧霄
  en: A crane climbs through the clouds, and draws my verse into the blue.
  names: [诗晴, 云鹤, 一鹤]
- source: 刘禹锡
  title: 途中早发
  line: 中庭望启明，促促事晨征
  en: From the courtyard I see the morning star, and set out early.
  names: [启明]
- source: 白居易
  title: 春题湖上
  line: 松排山面千重翠，月点波心一颗珠
  en: Pines fold the hills in green; the moon sets a pearl in the lake.
  names: [心月]
- source: 白居易
  title: 暮江吟
  line: 可怜九月初三夜，露似真珠月似弓
  en: 'How lovely this autumn night: dew like pearls, the moon a bow.'
  names: [初月]
- source: 白居易
  title: 钱唐湖春行
  line: 几处早莺争暖树，谁家新燕啄春泥
  en: Early orioles vie for sunny trees; new swallows peck the spring mud.
  names: [新燕]
- source: 白居易
  title: 忆江南
  line: 日出江花红胜火，春来江水绿如蓝
  en: At sunrise river flowers are redder than fire; in spring the water is indigo.
  names: [如蓝, 春江]
- source: 贺知章
  title: 咏柳
  line: 碧玉妆成一树高
  en: The tall willow is dressed all in jade.
  names: [玉树, 玉成]
- source: 韩愈
  title: 游城南十六首·晚春
  line: 百般红紫斗芳菲
  en: Every red and purple flower vies in fragrance.
  names: [芳菲, 紫菲]
- source: 韩愈
  title: 早春呈水部张十八员外
  line: 天街小雨润如酥，草色遥看近却无
  en: Fine rain softens the streets; the grass shows green only from afar.
  names: [雨润, 雨遥]
- source: 杜牧
  title: 秋晚早发新定
  line: 凉风满红树，晓月下秋江
  en: Cool wind fills the red trees; the dawn moon sinks to the autumn river.
  names: [晓月]
- source: 杜牧
  title: 山行
  line: 远上寒山石径斜，白云生处有人家
  en: A stone path winds far up the cold hill, to homes where white clouds form.
  names: [云生, 远山]
- source: 杜牧
  title: 长安秋望
  line: 南山与秋色，气势两相高
  en: The southern hills and the autumn sky match each other in grandeur.
  names: [南秋]
- source: 李商隐
  title: 韩冬郎即席为诗相送
  line: 桐花万里丹山路，雏凤清于老凤声
  en: On the long road of paulownia flowers, the young phoenix outsings the old.
  names: [清桐, 丹桐, 万里]
- source: 李商隐
  title: 晚晴
  line: 天意怜幽草，人间重晚晴
  en: Heaven cares for hidden grass; people treasure a clear evening.
  names: [晚晴]
- source: 李商隐
  title: 晚晴
  line: 春去夏犹清
  en: Spring has passed, and summer is still cool.
  names: [清夏]
- source: 虞世南
  title: 蝉
  line: 居高声自远，非是藉秋风
  en: From a high perch the voice carries, with no help from the wind.
  names: [声远, 自远]
- source: 虞世南
  title: 蝉
  line: 流响出疏桐
  en: Its song flows from the airy parasol tree.
  names: [疏桐]
- source: 孟郊
  title: 登科后
  line: 春风得意马蹄疾，一日看尽长安花
  en: Riding high on the spring wind, I see all Chang’an’s flowers in a day.
  names: [长安]
- source: 孟郊
  title: 游子吟
  line: 谁言寸草心，报得三春晖
  en: Can a blade of grass repay the sunshine of spring?
  names: [春晖, 晖]
- source: 刘方平
  title: 夜月
  line: 今夜偏知春气暖，虫声新透绿窗纱
  en: Tonight I feel the warmth of spring, as insects sing through the screen.
  names: [知暖]
- source: 祖咏
  title: 终南望余雪
  line: 林表明霁色，城中增暮寒
  en: Clear light shines above the woods, as evening cools the town.
  names: [霁林]
- source: 祖咏
  title: 终南望余雪
  line: 终南阴岭秀，积雪浮云端
  en: The northern ridge is fair, its snow afloat above the clouds.
  names: [云秀]
- source: 张九龄
  title: 湖口望庐山瀑布泉
  line: 灵山多秀色
  en: The sacred hill is full of beauty.
  names: [灵秀]
- source: 李世民
  title: 赐萧瑀
  line: 疾风知劲草，板荡识诚臣
  en: A gale reveals the strong grass; hard times, the loyal.
  names: [劲诚]
- source: 苏味道
  title: 正月十五夜
  line: 火树银花合，星桥铁锁开
  en: Trees of fire and silver flowers meet; the bridge of stars stands open.
  names: [星桥]
- source: 刘眘虚
  title: 阙题
  line: 时有落花至，远随流水香
  en: Now and then petals drift by, scenting the stream far along.
  names: [时远]
- source: 宋之问
  title: 灵隐寺
  line: 桂子月中落，天香云外飘
  en: Osmanthus falls from the moon; its scent drifts beyond the clouds.
  names: [子月]
- source: 韦应物
  title: 登宝意寺上方旧游
  line: 翠岭香台出半天，万家烟树满晴川
  en: The green ridge rises halfway to the sky; homes and trees line the sunlit river.
  names: [晴川]
- source: 韦应物
  title: 西郊游瞩
  line: 晴光泛嘉木
  en: Sunlight floods the fine trees.
  names: [嘉木]
- source: 李峤
  title: 经
  line: 汉室鸿儒盛，邹堂大义明
  en: Great scholars flourished under the Han, and the great truths were made clear.
  names: [鸿儒]
- source: 苏轼
  title: 春夜
  line: 花有清香月有阴
  en: The flowers have a clear scent, and the moon a soft veil.
  names: [清月]
- source: 苏轼
  title: 定风波
  line: 莫听穿林打叶声，何妨吟啸且徐行
  en: Never mind the rain in the trees; sing, and stroll on.
  names: [徐行]
- source: 苏轼
  title: 海棠
  line: 东风袅袅泛崇光，香雾空蒙月转廊
  en: The east wind stirs a noble glow; in scented mist the moon rounds the porch.
  names: [崇光]
- source: 苏轼
  title: 和董传留别
  line: 粗缯大布裹生涯，腹有诗书气自华
  en: Though dressed in coarse cloth, one full of books has a natural glow.
  names: [书华, 诗华]
- source: 苏轼
  title: 浣溪沙
  line: 人间有味是清欢
  en: The best flavour in life is simple joy.
  names: [清欢]
- source: 苏轼
  title: 六月二十日夜渡海
  line: 云散月明谁点缀，天容海色本澄清
  en: The clouds part and the moon shines; sky and sea were always clear.
  names: [海澄, 月明]
- source: 苏轼
  title: 水调歌头
  line: 一点浩然气，千里快哉风
  en: With a little greatness of spirit, the wind is a joy for a thousand miles.
  names: [浩风]
- source: 苏轼
  title: 题西林壁
  line: 横看成岭侧成峰
  en: A ridge from the front, a peak from the side.
  names: [成峰]
- source: 苏轼
  title: 行香子
  line: 一叶轻舟，双桨鸿惊。水天清、影湛波平
  en: A leaf of a boat, two oars like wings; sky and water clear, the ripples still.
  names: [一舟]
- source: 苏轼
  title: 饮湖上初晴后雨
  line: 水光潋滟晴方好，山色空蒙雨亦奇
  en: The lake sparkles in sunshine, and the misty hills are a wonder in rain.
  names: [亦奇, 晴方]
- source: 苏轼
  title: 饮湖上初晴后雨
  line: 若把西湖比西子，淡妆浓抹总相宜
  en: West Lake is like the beauty Xi Shi, lovely plain or adorned.
  names: [相宜, 子宜]
- source: 苏轼
  title: 赠刘景文
  line: 一年好景君须记，正是橙黄橘绿时
  en: Remember the year’s best season, when oranges are gold and tangerines green.
  names: [景橙]
- source: 苏轼
  title: 赠刘景文
  line: 荷尽已无擎雨盖，菊残犹有傲霜枝
  en: The lotus has lost its leaves, but the chrysanthemum still defies the frost.
  names: [傲霜]
- source: 苏轼
  title: 赠王觏
  line: 何人生得宁馨子
  en: Whose is this wonderful child?
  names: [宁馨]
- source: 王安石
  title: 初夏即事
  line: 晴日暖风生麦气，绿阴幽草胜花时
  en: Sun and warm wind bring the scent of wheat; green shade outdoes the flowers.
  names: [暖晴]
- source: 王安石
  title: 春晴
  line: 新春十日雨，雨晴门始开
  en: After ten days of spring rain the sky clears, and I open my door.
  names: [雨晴]
- source: 王安石
  title: 梅花
  line: 墙角数枝梅，凌寒独自开
  en: A few plum branches by the wall bloom alone in the cold.
  names: [凌寒]
- source: 王安石
  title: 梅花
  line: 遥知不是雪，为有暗香来
  en: From afar I know it is not snow, for a faint scent drifts over.
  names: [知遥]
- source: 朱熹
  title: 春日
  line: 胜日寻芳泗水滨，无边光景一时新
  en: On a fine day by the river, the whole boundless scene is new.
  names: [景新, 景芳]
- source: 朱熹
  title: 鹅湖寺和陆子寿
  line: 新知培养转深沉
  en: New knowledge deepens as it is cultivated.
  names: [培新, 新知]
- source: 朱熹
  title: 观书有感
  line: 问渠那得清如许，为有源头活水来
  en: How is the pond so clear? Fresh water comes from its source.
  names: [清源, 清许, 如许]
- source: 朱熹
  title: 观书有感
  line: 半亩方塘一鉴开，天光云影共徘徊
  en: The small pond opens like a mirror, where light and clouds linger.
  names: [云影]
- source: 朱熹
  title: 武夷七咏·天柱峰
  line: 屹然天一柱
  en: Firm it stands, a pillar of the sky.
  names: [屹然]
- source: 朱熹
  title: 训蒙绝句
  line: 但立诚心自用功
  en: Only be sincere of heart, and do your own work.
  names: [立诚]
- source: 朱熹
  title: 云谷二十六咏·南涧
  line: 危石下峥嵘，高林上苍翠
  en: Steep rocks tower below; tall woods rise green above.
  names: [峥嵘]
- source: 杨万里
  title: 初夏即事
  line: 却是石榴知立夏，年年此日一花开
  en: The pomegranate knows when summer starts, and opens one flower each year on the day.
  names: [立夏]
- source: 杨万里
  title: 将至永丰县
  line: 清和天气半阴晴
  en: Clear, mild weather, half cloud and half sun.
  names: [清和]
- source: 杨万里
  title: 山店松声
  line: 非金非石非丝竹，万顷云涛殷五湖
  en: 'Not bell or chime, string or pipe: the pines roar like cloud waves on the lakes.'
  names: [云涛]
- source: 杨万里
  title: 小池
  line: 泉眼无声惜细流，树阴照水爱晴柔
  en: The spring trickles silently; the shade loves the soft sunlight.
  names: [晴柔]
- source: 杨万里
  title: 小池
  line: 小荷才露尖尖角
  en: The young lotus has barely shown its tip.
  names: [小荷]
- source: 杨万里
  title: 晓出净慈送林子方
  line: 接天莲叶无穷碧，映日荷花别样红
  en: Lotus leaves stretch green to the sky; the flowers glow red in the sun.
  names: [映荷]
- source: 杨万里
  title: 野炊猿藤径树下
  line: 丹枫明远树，黄叶暗鸣泉
  en: Red maples light the distant trees; yellow leaves hide a singing spring.
  names: [明远, 丹枫]
- source: 杨万里
  title: 舟过德清
  line: 何窗何户不清妍
  en: What window, what door here is not fresh and fair?
  names: [清妍]
- source: 陆游
  title: 北窗
  line: 云开见山雪，院静闻松风
  en: Clouds part to show snow on the hills; in the quiet yard I hear the pines.
  names: [云开]
- source: 陆游
  title: 除夜雪
  line: 北风吹雪四更初，嘉瑞天教及岁除
  en: Snow blows in before dawn, a happy omen sent for New Year’s Eve.
  names: [嘉瑞]
- source: 陆游
  title: 春雨
  line: 今夕俱参透，焚香听雨声
  en: Tonight I understand it all, burning incense and listening to the rain.
  names: [听雨]
- source: 陆游
  title: 冬夜读书示子聿
  line: 纸上得来终觉浅，绝知此事要躬行
  en: What comes from books is shallow; to know a thing, do it.
  names: [知行]
- source: 陆游
  title: 秋日杂咏
  line: 久雨初晴喜欲迷
  en: The first sun after long rain makes me dizzy with joy.
  names: [初晴]
- source: 陆游
  title: 游山西村
  line: 山重水复疑无路，柳暗花明又一村
  en: Where hills and streams seem to end the road, willows and flowers reveal a village.
  names: [又明]
- source: 陆游
  title: 游山西村
  line: 衣冠简朴古风存
  en: Their plain dress keeps the old ways alive.
  names: [存朴]
- source: 陆游
  title: 杂感
  line: 天际晴云舒复卷，庭中风絮去还来
  en: Bright clouds unfurl and curl on the horizon; catkins come and go in the yard.
  names: [云舒]
- source: 林逋
  title: 山园小梅
  line: 疏影横斜水清浅，暗香浮动月黄昏
  en: Sparse shadows slant on clear shallows; scent drifts under the dusk moon.
  names: [疏影, 清浅]
- source: 程颢
  title: 偶成
  line: 云淡风轻近午天，望花随柳过前川
  en: Under thin clouds and a light breeze, I follow flowers across the stream.
  names: [云川]
- source: 曾几
  title: 三衢道中
  line: 梅子黄时日日晴，小溪泛尽却山行
  en: Plums ripen under daily sun; I boat to the stream’s end and walk the hills.
  names: [晴溪]
- source: 翁卷
  title: 乡村四月
  line: 绿遍山原白满川，子规声里雨如烟
  en: Green covers the hills, water fills the streams, and cuckoos call in misty rain.
  names: [雨烟]
- source: 李清照
  title: 如梦令
  line: 常记溪亭日暮，沉醉不知归路
  en: I often recall the pavilion by the stream at dusk, too merry with wine to find the way home.
  names: [溪亭]
- source: 辛弃疾
  title: 青玉案
  line: 东风夜放花千树。更吹落、星如雨
  en: The east wind opens a thousand trees of lanterns, and blows down stars like rain.
  names: [千树, 如星]
- source: 辛弃疾
  title: 西江月
  line: 七八个星天外，两三点雨山前
  en: Seven or eight stars in the sky, two or three raindrops on the hill.
  names: [星雨]
- source: 张孝祥
  title: 念奴娇
  line: 素月分辉，明河共影，表里俱澄澈
  en: Moon and Milky Way share their light, and all is clear within and without.
  names: [明澈, 素辉, 素月, 明河]
- source: 张孝祥
  title: 念奴娇
  line: 悠然心会，妙处难与君说
  en: At ease, my heart grasps a wonder beyond words.
  names: [悠然]
- source: 柳永
  title: 望海潮
  line: 重湖叠巘清嘉
  en: The twin lakes and folded hills are clear and fine.
  names: [清嘉]
- source: 卢梅坡
  title: 梅花
  line: 梅须逊雪三分白，雪却输梅一段香
  en: The plum yields to snow in whiteness, the snow to plum in scent.
  names: [雪梅]
- source: 曾巩
  title: 西楼
  line: 卧看千山急雨来
  en: I lie and watch the rain sweep over a thousand hills.
  names: [千山]
- source: 周邦彦
  title: 苏幕遮
  line: 叶上初阳干宿雨、水面清圆，一一风荷举
  en: First sun dries the rain on the leaves; round and fresh, each lotus lifts in the wind.
  names: [初阳, 清圆, 清荷, 雨荷]
- source: 欧阳修
  title: 枨子
  line: 压枝秋实渐斓斑
  en: The boughs are heavy with ripening autumn fruit.
  names: [秋实]
- source: 欧阳修
  title: 下牢溪
  line: 隔谷闻溪声，寻溪度横岭
  en: Across the valley I hear a brook, and cross the ridge to find it.
  names: [闻溪]
- source: 欧阳修
  title: 下牢溪
  line: 清流涵白石，静见千峰影
  en: The clear stream holds white stones, and quietly mirrors a thousand peaks.
  names: [涵清, 静涵]
- source: 徐玑
  title: 新凉
  line: 水满田畴稻叶齐，日光穿树晓烟低
  en: Water fills the even rice fields; sun slants through the trees and dawn mist.
  names: [晓光]
- source: 邵雍
  title: 清夜吟
  line: 月到天心处，风来水面时
  en: The moon at the heart of the sky, the breeze arriving on the water.
  names: [天心]
- source: 黄庭坚
  title: 春近四绝句
  line: 小雪晴沙不作泥，疏帘红日弄朝晖
  en: Light snow clears from the sand; the red sun plays through the blind.
  names: [雪晴]
- source: 黄庭坚
  title: 鄂州南楼书事
  line: 清风明月无人管，并作南楼一味凉
  en: The free breeze and bright moon together cool the south tower.
  names: [南月]
- source: 黄庭坚
  title: 题东丁水
  line: 要知山水有清音
  en: Know that hills and streams have a clear music of their own.
  names: [清音]
