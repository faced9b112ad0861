# Names mostly given to girls, by length and then pinyin.

- name: 瑷
  zh: 惹人喜爱的美玉
  en: Well-loved jade
- name: 艾
  zh: 美好，也是清香的艾草
  en: Fair, and a fragrant herb
- name: 蓓
  zh: 含苞待放的花蕾
  en: A tender flower bud
- name: 冰
  zh: 冰雪聪明
  en: Bright and clear as ice
- name: 婵
  zh: 如明月般美好
  en: Lovely as the moon
- name: 钏
  zh: 精巧的玉镯
  en: A delicate jade bracelet
- name: 纯
  zh: 纯真无邪
  en: Pure and innocent
- name: 慈
  zh: 慈爱善良
  en: Loving and kind
- name: 璀
  zh: 光彩璀璨
  en: Sparkling like a gem
- name: 翠
  zh: 青翠鲜亮
  en: Fresh kingfisher green
- name: 黛
  zh: 远山般的青黛色
  en: The dark blue of distant hills
- name: 丹
  zh: 一片赤诚
  en: Cinnabar red, the colour of a true heart
- name: 朵
  zh: 像花朵一样可爱
  en: Sweet as a blossom
- name: 菲
  zh: 花草芳香
  en: The scent of flowers
- name: 霏
  zh: 雨雪轻扬
  en: Softly falling snow
- name: 馥
  zh: 香气馥郁
  en: Richly fragrant
- name: 菡
  zh: 初开的荷花
  en: A lotus just opening
- name: 荷
  zh: 亭亭的荷花
  en: A tall and graceful lotus
- name: 虹
  zh: 雨后的彩虹
  en: A rainbow after rain
- name: 画
  zh: 眉目如画
  en: Pretty as a picture
- name: 惠
  zh: 仁爱而温和
  en: Kind and gracious
- name: 慧
  zh: 聪慧明理
  en: Intelligent
- name: 蕙
  zh: 蕙质兰心
  en: A sweet orchid
- name: 佳
  zh: 美好出色
  en: Good and lovely
- name: 婕
  zh: 美丽而有才情
  en: Fair and accomplished
- name: 洁
  zh: 纯洁清白
  en: Pure and clean
- name: 婧
  zh: 有才华的女子
  en: A woman of talent
- name: 晶
  zh: 晶莹明亮
  en: Clear as crystal
- name: 静
  zh: 文静沉着
  en: Quiet and composed
- name: 珏
  zh: 成双的美玉
  en: A matched pair of jades
- name: 珺
  zh: 温润的美玉
  en: Mellow jade
- name: 兰
  zh: 幽香的兰花
  en: A sweet-scented orchid
- name: 岚
  zh: 山间的轻雾
  en: Mist in the mountains
- name: 蕾
  zh: 含苞待放
  en: A bud about to open
- name: 丽
  zh: 明丽动人
  en: Bright and beautiful
- name: 琳
  zh: 青碧色的美玉
  en: Blue-green jade
- name: 灵
  zh: 聪明灵动
  en: Quick and lively
- name: 玲
  zh: 玉声清亮
  en: The tinkling of jade
- name: 铃
  zh: 悦耳的铃声
  en: A little bell
- name: 珑
  zh: 玲珑精巧
  en: Exquisite as carved jade
- name: 璐
  zh: 光洁的美玉
  en: Polished jade
- name: 露
  zh: 晶莹的晨露
  en: Morning dew
- name: 鹭
  zh: 洁白的鹭鸟
  en: A snow-white egret
- name: 珞
  zh: 珠玉串成的璎珞
  en: A necklace of jade beads
- name: 曼
  zh: 柔美曼妙
  en: Soft and graceful
- name: 梦
  zh: 怀着美好的梦想
  en: Full of lovely dreams
- name: 萌
  zh: 草木初生
  en: A new shoot
- name: 妙
  zh: 美妙灵巧
  en: Wonderful and deft
- name: 苗
  zh: 茁壮的幼苗
  en: A sturdy seedling
- name: 敏
  zh: 聪敏勤勉
  en: Quick and diligent
- name: 娜
  zh: 婀娜多姿
  en: Lithe and graceful
- name: 妮
  zh: 惹人疼爱的女孩
  en: A darling girl
- name: 凝
  zh: 沉静专注
  en: Still and attentive
- name: 暖
  zh: 温暖人心
  en: Warm-hearted
- name: 盼
  zh: 眼波明亮，满怀期盼
  en: Bright-eyed and long awaited
- name: 淇
  zh: 绿竹掩映的淇水
  en: The River Qi, lined with bamboo
- name: 琪
  zh: 难得的美玉
  en: A rare piece of jade
- name: 绮
  zh: 有花纹的丝绸
  en: Patterned silk
- name: 倩
  zh: 秀丽动人
  en: Pretty and winning
- name: 芊
  zh: 草木青翠茂盛
  en: Lush and green
- name: 蔷
  zh: 明艳的蔷薇
  en: A bright rambling rose
- name: 沁
  zh: 沁人心脾
  en: Refreshing to the heart
- name: 晴
  zh: 晴朗明媚
  en: Clear and sunny
- name: 琼
  zh: 晶莹的琼玉
  en: Lustrous red jade
- name: 柔
  zh: 外柔内刚
  en: Gentle yet resilient
- name: 如
  zh: 万事如意
  en: All as she wishes
- name: 茹
  zh: 柔和而包容
  en: Gentle and accepting
- name: 芮
  zh: 初生的柔嫩小草
  en: Tender young grass
- name: 蕊
  zh: 芬芳的花心
  en: The heart of a flower
- name: 姗
  zh: 步态从容优美
  en: Unhurried and graceful
- name: 珊
  zh: 海中珊瑚
  en: Coral from the sea
- name: 诗
  zh: 如诗般美好
  en: Lovely as a poem
- name: 姝
  zh: 美丽的女子
  en: A lovely girl
- name: 纾
  zh: 宽舒从容
  en: Free of care
- name: 双
  zh: 好事成双
  en: Blessings in pairs
- name: 素
  zh: 素雅本真
  en: Plain and unaffected
- name: 棠
  zh: 明艳的海棠
  en: Crab-apple blossom
- name: 恬
  zh: 恬静淡然
  en: Calm and content
- name: 湉
  zh: 水面平静
  en: Tranquil water
- name: 甜
  zh: 生活甜美
  en: A sweet life
- name: 婷
  zh: 亭亭玉立
  en: Slender and graceful
- name: 汀
  zh: 芳草青青的水边
  en: A grassy shore
- name: 彤
  zh: 红润如朝霞
  en: Red as the morning sky
- name: 婉
  zh: 温婉柔和
  en: Gentle and graceful
- name: 宛
  zh: 宛转柔美
  en: Softly winding
- name: 琬
  zh: 圆润无棱的美玉
  en: Smooth, rounded jade
- name: 薇
  zh: 柔美的蔷薇
  en: A climbing rose
- name: 雯
  zh: 有花纹的云彩
  en: Patterned clouds
- name: 汐
  zh: 夜晚的潮水
  en: The evening tide
- name: 溪
  zh: 清澈的小溪
  en: A clear brook
- name: 娴
  zh: 文静优雅
  en: Quietly refined
- name: 湘
  zh: 秀美的湘江
  en: The beautiful River Xiang
- name: 心
  zh: 真诚的心
  en: A true heart
- name: 欣
  zh: 欣欣向荣
  en: Glad and thriving
- name: 歆
  zh: 令人欣羡
  en: Admired and adored
- name: 馨
  zh: 芬芳远播
  en: Fragrance that carries far
- name: 岫
  zh: 白云出没的山峰
  en: A peak where clouds gather
- name: 琇
  zh: 似玉的晶莹美石
  en: A gleaming gem
- name: 秀
  zh: 秀外慧中
  en: Graceful and gifted
- name: 绣
  zh: 如锦绣般精美
  en: Fine as embroidery
- name: 璇
  zh: 美玉，也是北斗星名
  en: Jade, and a star of the Dipper
- name: 绚
  zh: 绚丽多彩
  en: Dazzling with colour
- name: 萱
  zh: 使人忘忧的萱草
  en: The daylily, which banishes care
- name: 雪
  zh: 洁白如雪
  en: White as snow
- name: 娅
  zh: 娴雅美好
  en: Poised and pretty
- name: 雅
  zh: 高雅大方
  en: Elegant
- name: 妍
  zh: 美丽聪慧
  en: Beautiful and bright
- name: 嫣
  zh: 笑容明媚
  en: A lovely smile
- name: 燕
  zh: 报春的燕子
  en: A swallow, herald of spring
- name: 瑶
  zh: 珍贵的美玉
  en: Precious jasper
- name: 仪
  zh: 仪态大方
  en: Poised
- name: 伊
  zh: 诗中那位美好的人
  en: The one whom poems speak of
- name: 依
  zh: 温柔可亲
  en: Tender and close
- name: 宜
  zh: 和顺得宜
  en: Agreeable and fitting
- name: 忆
  zh: 值得珍藏的记忆
  en: A treasured memory
- name: 怡
  zh: 和悦愉快
  en: Cheerful and content
- name: 漪
  zh: 水面的涟漪
  en: Ripples on water
- name: 茵
  zh: 绿草如茵
  en: A carpet of green grass
- name: 音
  zh: 悦耳的乐声
  en: A musical sound
- name: 影
  zh: 花影月影，清雅动人
  en: The play of light and shade
- name: 樱
  zh: 烂漫的樱花
  en: Cherry blossom
- name: 滢
  zh: 水色清澈
  en: Crystal-clear water
- name: 瑛
  zh: 美玉的光彩
  en: The gleam of jade
- name: 璎
  zh: 似玉的美石
  en: A bead of jade-like stone
- name: 盈
  zh: 充盈而轻盈
  en: Full, yet light
- name: 莹
  zh: 晶莹透亮
  en: Clear and sparkling
- name: 莺
  zh: 歌声婉转的黄莺
  en: A sweet-voiced oriole
- name: 迎
  zh: 欣然迎接新生
  en: A glad welcome
- name: 颖
  zh: 聪颖出众
  en: Clever and outstanding
- name: 妤
  zh: 聪慧美丽的女子
  en: A clever and graceful woman
- name: 玙
  zh: 古代鲁国的宝玉
  en: A treasured jade of old
- name: 园
  zh: 百花盛开的园圃
  en: A garden in bloom
- name: 圆
  zh: 圆满和美
  en: Whole and fulfilled
- name: 媛
  zh: 仪态美好
  en: Graceful in bearing
- name: 鸢
  zh: 如鸢高飞，也指鸢尾花
  en: A soaring kite, and the iris
- name: 悦
  zh: 喜悦常伴
  en: Delight
- name: 月
  zh: 皎洁如月
  en: Bright as the moon
- name: 玥
  zh: 传说中的神珠
  en: A pearl of legend
- name: 芸
  zh: 书香般的芸草
  en: The herb that scents old books
- name: 韫
  zh: 才华内蕴
  en: Talent held quietly within
- name: 韵
  zh: 富有韵味
  en: Full of melody and charm
- name: 珍
  zh: 被珍爱的宝贝
  en: Dearly treasured
- name: 蓁
  zh: 草木繁盛
  en: Lush as summer leaves
- name: 芷
  zh: 清香的白芷
  en: Sweet angelica
- name: 珠
  zh: 掌上明珠
  en: The pearl of the family
- name: 姿
  zh: 风姿美好
  en: Poised and lovely
- name: 安琪
  zh: 平安而珍贵
  en: Safe and treasured
- name: 安晴
  zh: 安好即是晴天
  en: Safe under a clear sky
- name: 安雅
  zh: 安详文雅
  en: Serene and refined
- name: 安妍
  zh: 安静而美好
  en: Quietly beautiful
- name: 安瑶
  zh: 安宁如玉
  en: Peaceful as jade
- name: 安悦
  zh: 平安喜悦
  en: Safe and happy
- name: 傲霜
  zh: 不畏风霜
  en: Defying the frost
- name: 冰洁
  zh: 品行高洁
  en: Of spotless character
- name: 冰清
  zh: 如冰般清澈
  en: Clear as ice
- name: 采芹
  zh: 学业有成
  en: Gathering cress, an emblem of success in study
- name: 昌琳
  zh: 如美玉般光彩昌明
  en: Splendid as fine jade
- name: 晨露
  zh: 清晨的露珠
  en: A dewdrop in the morning
- name: 成美
  zh: 乐于成全他人
  en: Bringing out the best in others
- name: 初晴
  zh: 雨后初晴
  en: The first sun after rain
- name: 初彤
  zh: 第一抹朝霞
  en: The first blush of dawn
- name: 初夏
  zh: 初夏般清新明亮
  en: Fresh as early summer
- name: 初月
  zh: 一弯新月，清新可爱
  en: The new moon
- name: 楚涵
  zh: 清丽而有内涵
  en: Neat and thoughtful
- name: 楚妍
  zh: 楚楚动人
  en: Delicately lovely
- name: 楚瑶
  zh: 楚地的美玉
  en: Jade of the southern land
- name: 传芳
  zh: 美名流传
  en: A good name, handed on
- name: 传慧
  zh: 把智慧传下去
  en: Passing wisdom on
- name: 春华
  zh: 春天的光华
  en: The splendour of spring
- name: 春卉
  zh: 春天的花草
  en: The flowers of spring
- name: 春晓
  zh: 春日的清晨
  en: A spring dawn
- name: 纯如
  zh: 纯净和谐
  en: Pure and harmonious
- name: 黛琳
  zh: 青黛色的美玉
  en: Deep blue jade
- name: 丹桐
  zh: 丹山桐花，前程锦绣
  en: Paulownia in flower on the phoenix’s hill
- name: 德馨
  zh: 德行芬芳
  en: Fragrant with virtue
- name: 恩慈
  zh: 感恩而慈爱
  en: Grateful and loving
- name: 恩惠
  zh: 懂得感恩，乐于助人
  en: Thankful and giving
- name: 恩熙
  zh: 蒙恩而和乐
  en: Blessed and happy
- name: 繁锦
  zh: 繁花似锦
  en: Flowers as rich as brocade
- name: 芳菲
  zh: 花草芬芳繁盛
  en: Fragrant and in full bloom
- name: 芳华
  zh: 芬芳的年华
  en: The flowering of the year
- name: 福媛
  zh: 有福气的好姑娘
  en: A fortunate and lovely girl
- name: 甘棠
  zh: 德泽如树荫，受人爱戴
  en: A sweet pear tree, loved for its shade
- name: 广慧
  zh: 智慧广大
  en: Wide in wisdom
- name: 国英
  zh: 一国的英华
  en: The flower of the land
- name: 海蓝
  zh: 大海般的蔚蓝
  en: Blue as the sea
- name: 海琳
  zh: 海中的碧玉
  en: Sea-green jade
- name: 海棠
  zh: 明艳的海棠花
  en: The flowering crab apple
- name: 海月
  zh: 海上升起的明月
  en: The moon rising from the sea
- name: 含雪
  zh: 内心纯洁
  en: Holding the purity of snow
- name: 含雨
  zh: 如带雨桃花般柔美
  en: Blossom holding the rain
- name: 晗玥
  zh: 天将明时的明珠
  en: A pearl in the last of the night
- name: 和铃
  zh: 铃声和谐悦耳
  en: Bells chiming together
- name: 荷清
  zh: 如荷花般清白
  en: Unstained as a lotus
- name: 华采
  zh: 光彩绚丽
  en: Bright with colour
- name: 惠然
  zh: 和顺仁爱
  en: Gracious and kind
- name: 慧琳
  zh: 智慧如美玉
  en: Wisdom like fine jade
- name: 慧心
  zh: 心思灵慧
  en: An understanding heart
- name: 慧妍
  zh: 聪慧而美丽
  en: Wise and beautiful
- name: 蕙兰
  zh: 如蕙如兰，芬芳高雅
  en: Fragrant as orchids
- name: 佳慧
  zh: 美丽又聪慧
  en: Both fair and wise
- name: 佳宁
  zh: 美好安宁
  en: Good and peaceful
- name: 佳琪
  zh: 上好的美玉
  en: The finest jade
- name: 佳怡
  zh: 美好而愉快
  en: Lovely and light-hearted
- name: 佳音
  zh: 带来好消息
  en: A bringer of good news
- name: 佳颖
  zh: 出色而聪颖
  en: Excellent and bright
- name: 嘉敏
  zh: 善良而机敏
  en: Good and quick-witted
- name: 嘉欣
  zh: 美好而欢欣
  en: Good and joyful
- name: 嘉宜
  zh: 美好而得体
  en: Fine and fitting
- name: 嘉怡
  zh: 善良而和悦
  en: Kind and pleasant
- name: 嘉悦
  zh: 美善带来喜悦
  en: The joy that goodness brings
- name: 家慧
  zh: 家中聪慧的孩子
  en: The bright child of the house
- name: 家宜
  zh: 使家庭和顺
  en: Bringing harmony to the home
- name: 瑾萱
  zh: 怀瑾而忘忧
  en: Virtuous and carefree
- name: 瑾妍
  zh: 德美貌妍
  en: Fine in character and in looks
- name: 瑾瑶
  zh: 两种美玉，珍贵无瑕
  en: Two kinds of flawless jade
- name: 瑾一
  zh: 美德始终如一
  en: Unchanging in virtue
- name: 锦书
  zh: 华美的书信，情意深长
  en: A letter on brocade
- name: 锦心
  zh: 文思优美
  en: A mind of fine design
- name: 锦萱
  zh: 前程似锦，无忧无虑
  en: A bright and carefree future
- name: 锦瑶
  zh: 锦绣与美玉
  en: Brocade and jasper
- name: 婧涵
  zh: 才华内敛
  en: Quietly gifted
- name: 婧怡
  zh: 有才而和悦
  en: Talented and good-natured
- name: 景芳
  zh: 春光芬芳
  en: A fragrant spring scene
- name: 晶莹
  zh: 光亮透明
  en: Sparkling and clear
- name: 璟雯
  zh: 玉光与云彩
  en: The gleam of jade and clouds
- name: 静涵
  zh: 沉静而有内涵
  en: Still and deep
- name: 静好
  zh: 岁月安宁，生活和美
  en: A quiet and happy life
- name: 静姝
  zh: 娴静而美好
  en: Quiet and lovely
- name: 静雯
  zh: 静美的云彩
  en: Still, patterned clouds
- name: 静瑶
  zh: 安静的美玉
  en: Quiet as jasper
- name: 静宜
  zh: 文静得体
  en: Calm and gracious
- name: 静怡
  zh: 恬静而愉悦
  en: Quietly happy
- name: 君欣
  zh: 欣然喜悦
  en: Full of gladness
- name: 珺瑶
  zh: 温润无瑕
  en: Mellow and flawless
- name: 凯琳
  zh: 欢乐而珍贵如玉
  en: Joyful and precious as jade
- name: 可晴
  zh: 可爱而开朗
  en: Sweet and sunny
- name: 可薇
  zh: 如蔷薇般可人
  en: Charming as a rose
- name: 可欣
  zh: 惹人喜爱，笑口常开
  en: Endearing and cheerful
- name: 可馨
  zh: 可爱而温馨
  en: Lovable and warm
- name: 可莹
  zh: 可爱而纯净
  en: Sweet and clear
- name: 兰心
  zh: 心如兰花般高洁
  en: A heart like an orchid
- name: 兰馨
  zh: 兰花的芳香
  en: The scent of orchids
- name: 乐琪
  zh: 欢乐而珍贵
  en: Cheerful and precious
- name: 乐彤
  zh: 快乐而热情
  en: Joyful and glowing
- name: 乐萱
  zh: 快乐无忧
  en: Merry and carefree
- name: 乐妍
  zh: 因快乐而美丽
  en: Beautiful in her happiness
- name: 乐瑶
  zh: 快乐的珍宝
  en: A happy treasure
- name: 乐仪
  zh: 快乐而有礼
  en: Cheerful and courteous
- name: 丽华
  zh: 美丽而有光彩
  en: Lovely and radiant
- name: 丽雯
  zh: 美丽的云纹
  en: Beautifully patterned clouds
- name: 丽萱
  zh: 明丽的忘忧草
  en: A bright daylily
- name: 莲舟
  zh: 莲叶间的小舟
  en: A boat among the lotuses
- name: 林月
  zh: 林间月色，安然自得
  en: Moonlight in the wood
- name: 琳琅
  zh: 美玉相击，清亮悦耳
  en: The chime of fine jade
- name: 琳玥
  zh: 碧玉与明珠
  en: Green jade and pearl
- name: 令仪
  zh: 仪态端庄美好
  en: Of fine bearing
- name: 灵珊
  zh: 灵秀如珊瑚
  en: Lively and bright as coral
- name: 灵犀
  zh: 心有灵犀
  en: Understanding without words
- name: 灵秀
  zh: 聪慧秀美
  en: Bright and graceful
- name: 灵韵
  zh: 灵动而有韵味
  en: Spirited charm
- name: 璐瑶
  zh: 光洁珍贵的美玉
  en: Lustrous, precious jade
- name: 露华
  zh: 带露的花，晶莹润泽
  en: Glistening with dew
- name: 洛琳
  zh: 灵秀如洛水碧玉
  en: River-green jade
- name: 洛瑶
  zh: 洛水中的美玉
  en: Jade from the River Luo
- name: 洛伊
  zh: 洛水边的佳人
  en: A beauty by the River Luo
- name: 曼琳
  zh: 曼妙如玉
  en: Lithe and precious
- name: 曼宁
  zh: 柔美安宁
  en: Graceful and calm
- name: 曼青
  zh: 柔美而有朝气
  en: Graceful and youthful
- name: 美辰
  zh: 良辰美景
  en: A beautiful moment
- name: 美涵
  zh: 美在内涵
  en: Beauty of the inner kind
- name: 美辉
  zh: 内心充实，自有光辉
  en: Beauty that shines from within
- name: 美琳
  zh: 美丽如碧玉
  en: Beautiful as green jade
- name: 美萱
  zh: 美好而无忧
  en: Lovely and untroubled
- name: 梦洁
  zh: 梦想纯净
  en: Pure of dream
- name: 梦琪
  zh: 怀有珍贵的梦想
  en: Holding a precious dream
- name: 梦舒
  zh: 好梦安然
  en: Dreaming in comfort
- name: 梦溪
  zh: 如梦的清溪
  en: A dreamlike brook
- name: 梦瑶
  zh: 梦中的美玉
  en: Jade seen in a dream
- name: 妙涵
  zh: 灵巧而有内涵
  en: Clever and deep
- name: 妙言
  zh: 妙语如珠
  en: Witty in speech
- name: 妙音
  zh: 美妙的乐音
  en: Wonderful music
- name: 敏惠
  zh: 勤敏而仁惠
  en: Diligent and kind
- name: 敏仪
  zh: 机敏而端庄
  en: Alert and poised
- name: 明虹
  zh: 明丽如彩虹
  en: Bright as a rainbow
- name: 明岚
  zh: 明净的山岚
  en: Bright mountain mist
- name: 茗萱
  zh: 茶香与萱草
  en: Fragrant tea and daylilies
- name: 沐橙
  zh: 沐浴在橙色暖阳里
  en: Bathed in golden light
- name: 沐兰
  zh: 沐浴兰香，身心高洁
  en: Bathed in the scent of orchids
- name: 沐晴
  zh: 沐浴晴光
  en: Basking in sunshine
- name: 沐汐
  zh: 沐浴晚潮
  en: Bathed in the evening tide
- name: 沐妍
  zh: 润泽而美丽
  en: Fresh-faced and lovely
- name: 沐瑶
  zh: 沐浴在美玉般的光泽里
  en: Bathed in the glow of jade
- name: 南月
  zh: 南楼的清风明月
  en: The moon over the south tower
- name: 念初
  zh: 不忘最初的心愿
  en: Remembering her first hopes
- name: 念慈
  zh: 常念慈恩
  en: Mindful of a mother’s love
- name: 念君
  zh: 心中有所珍重
  en: One who holds others dear
- name: 念瑶
  zh: 被珍念的美玉
  en: Jade held dear
- name: 宁馨
  zh: 安宁温馨的孩子
  en: A sweet and peaceful child
- name: 宁萱
  zh: 安宁无忧
  en: Peaceful and free of worry
- name: 暖晴
  zh: 温暖晴朗
  en: Warm and sunny
- name: 盼兮
  zh: 双目清亮，顾盼有神
  en: Clear, expressive eyes
- name: 佩琪
  zh: 身佩美玉
  en: Wearing fine jade
- name: 佩珊
  zh: 身佩珊瑚
  en: Adorned with coral
- name: 佩玉
  zh: 佩玉轻鸣，举止优雅
  en: Graceful as swaying jade
- name: 佩瑜
  zh: 以美德为佩
  en: Wearing virtue like a jewel
- name: 绮雯
  zh: 绮丽的云彩
  en: Gorgeous clouds
- name: 倩兮
  zh: 笑容甜美动人
  en: A charming smile
- name: 千雪
  zh: 洁白恒久
  en: Snow of a thousand years
- name: 巧倩
  zh: 灵巧而爱笑
  en: Deft and quick to smile
- name: 沁然
  zh: 清新自然
  en: Refreshingly natural
- name: 沁雪
  zh: 清新如初雪
  en: Fresh as new snow
- name: 沁瑶
  zh: 清凉温润的美玉
  en: Cool, smooth jade
- name: 沁怡
  zh: 沁人心脾的愉悦
  en: Refreshingly cheerful
- name: 庆琳
  zh: 如得美玉般可喜
  en: As welcome as fine jade
- name: 晴方
  zh: 晴光正好
  en: Sunshine at its best
- name: 晴柔
  zh: 晴朗而柔和
  en: Soft as gentle sunlight
- name: 晴溪
  zh: 晴日里的小溪
  en: A sunlit stream
- name: 清芬
  zh: 德行高洁芬芳
  en: A pure fragrance of character
- name: 清荷
  zh: 清香的荷花
  en: A fresh lotus
- name: 清欢
  zh: 清淡而真切的欢愉
  en: Simple joy
- name: 清嘉
  zh: 清秀美好
  en: Clear and fine
- name: 清浅
  zh: 清澈恬淡
  en: Clear and unassuming
- name: 清如
  zh: 清雅平和
  en: Fresh and even-tempered
- name: 清桐
  zh: 青出于蓝，声清韵远
  en: A young voice among the paulownias
- name: 清婉
  zh: 清秀而温婉
  en: Fresh and gentle
- name: 清夏
  zh: 清凉安闲的夏日
  en: A cool, calm summer
- name: 清雅
  zh: 清新雅致
  en: Fresh and refined
- name: 清妍
  zh: 清丽脱俗
  en: Fresh and fair
- name: 清瑶
  zh: 清润的美玉
  en: Clear jasper
- name: 清漪
  zh: 清澈的涟漪
  en: Clear ripples
- name: 清音
  zh: 清越的声音
  en: A clear voice
- name: 清圆
  zh: 清润而圆满
  en: Fresh and round as a lotus leaf
- name: 清月
  zh: 清雅如月色
  en: Clear moonlight
- name: 清韵
  zh: 清雅的韵致
  en: A pure melody
- name: 青兰
  zh: 如兰草般青翠
  en: A flourishing orchid
- name: 青鹭
  zh: 如白鹭直上青天
  en: An egret climbing a blue sky
- name: 青萝
  zh: 青翠而有生命力
  en: A green and supple vine
- name: 琼华
  zh: 美玉的光华
  en: The splendour of precious jade
- name: 琼莹
  zh: 如美玉般通透
  en: Translucent as fine jade
- name: 秋彤
  zh: 秋日的红叶
  en: The red of autumn
- name: 秋怡
  zh: 秋高气爽，心情怡然
  en: Pleasant as a crisp autumn day
- name: 仁静
  zh: 仁厚而沉静
  en: Kind and still
- name: 柔惠
  zh: 温柔仁惠
  en: Gentle and kind
- name: 柔嘉
  zh: 温和而善良
  en: Gentle and good
- name: 如歌
  zh: 岁月如歌
  en: A life like a song
- name: 如蓝
  zh: 如春江般碧蓝
  en: Blue as a river in spring
- name: 如星
  zh: 如星光般闪亮
  en: Bright as a star
- name: 如许
  zh: 如此清亮美好
  en: As clear as this
- name: 如意
  zh: 事事称心
  en: May all go as she wishes
- name: 如玉
  zh: 性情温润如玉
  en: Gentle as jade
- name: 茹雪
  zh: 柔和而洁白
  en: Soft and white as snow
- name: 睿妍
  zh: 睿智而美丽
  en: Perceptive and fair
- name: 若涵
  zh: 如深水般包容
  en: Accepting as deep water
- name: 若兰
  zh: 如兰花般清雅
  en: Like an orchid
- name: 若琳
  zh: 如碧玉般温润
  en: Like smooth green jade
- name: 若楠
  zh: 如楠木般坚实
  en: Resilient as nanmu
- name: 若晴
  zh: 如晴天般明朗
  en: Like a clear day
- name: 若彤
  zh: 如朝霞般红润
  en: Rosy as the dawn
- name: 若薇
  zh: 如蔷薇般柔美而顽强
  en: Soft and hardy as a wild rose
- name: 若曦
  zh: 如晨光般明亮
  en: Like the morning light
- name: 若汐
  zh: 如晚潮般温柔有信
  en: Gentle and faithful as the tide
- name: 若溪
  zh: 如溪水般清灵
  en: Lively as a brook
- name: 若萱
  zh: 如萱草般无忧
  en: Carefree as a daylily
- name: 若瑶
  zh: 如美玉般珍贵
  en: Precious as jasper
- name: 若英
  zh: 如花般美好
  en: Lovely as a flower
- name: 世妍
  zh: 一生美好
  en: Lovely all her life
- name: 诗涵
  zh: 胸中有诗，含蓄有致
  en: Full of quiet poetry
- name: 诗华
  zh: 诗书涵养的光彩
  en: Graced by poetry
- name: 诗琪
  zh: 诗情与美玉兼具
  en: Poetry and fine jade
- name: 诗晴
  zh: 诗意如晴空般明朗
  en: Poetry under a clear sky
- name: 诗然
  zh: 自有诗意
  en: Poetic by nature
- name: 诗雅
  zh: 富有诗意，气质文雅
  en: Poetic and refined
- name: 诗妍
  zh: 文雅而美丽
  en: Cultured and beautiful
- name: 诗语
  zh: 出口成诗
  en: Speaking in poetry
- name: 诗韵
  zh: 有诗一般的韵致
  en: The cadence of a poem
- name: 书瑾
  zh: 饱读诗书，怀有美德
  en: Learned and virtuous
- name: 书晴
  zh: 晴窗下读书
  en: Reading by a sunny window
- name: 书妍
  zh: 书香里的美丽
  en: Beauty shaped by books
- name: 书瑶
  zh: 知书而珍贵
  en: Well read and cherished
- name: 书怡
  zh: 以读书为乐
  en: Happy among books
- name: 姝涵
  zh: 美好而有涵养
  en: Lovely and cultivated
- name: 姝宁
  zh: 美好而安静
  en: Lovely and still
- name: 姝妍
  zh: 容貌秀美
  en: Fair of face
- name: 淑慧
  zh: 善良聪慧
  en: Good and wise
- name: 淑晴
  zh: 温和而晴朗
  en: Mild and sunny
- name: 淑仪
  zh: 贤淑端庄
  en: Kind and dignified
- name: 疏影
  zh: 如梅枝般清雅
  en: The delicate shadow of plum branches
- name: 舒雅
  zh: 从容优雅
  en: Relaxed and elegant
- name: 舒颜
  zh: 笑颜舒展
  en: An untroubled face
- name: 舒悦
  zh: 舒心愉悦
  en: Comfortable and glad
- name: 舜华
  zh: 容颜如花朵盛开
  en: Fair as a hibiscus flower
- name: 舜英
  zh: 如花朵初开般清丽
  en: Fresh as a hibiscus just opened
- name: 思涵
  zh: 思想深沉，待人包容
  en: Thoughtful and accepting
- name: 思嘉
  zh: 向往美好
  en: Drawn to what is good
- name: 思琪
  zh: 才思如美玉般难得
  en: A mind as rare as jade
- name: 思彤
  zh: 心思热忱明亮
  en: A warm, bright mind
- name: 思妍
  zh: 聪慧而秀美
  en: Thoughtful and fair
- name: 思颖
  zh: 思维敏捷出众
  en: A quick, original thinker
- name: 思雨
  zh: 情思如细雨绵长
  en: Thoughts as fine as rain
- name: 思悦
  zh: 所思皆是喜悦
  en: Happy thoughts
- name: 素辉
  zh: 皎洁的月光
  en: Pure moonlight
- name: 素心
  zh: 心地纯朴
  en: A simple, honest heart
- name: 素月
  zh: 素净的明月
  en: The plain white moon
- name: 棠月
  zh: 月下海棠
  en: Crab-apple blossom by moonlight
- name: 天心
  zh: 心境澄明，如月在中天
  en: Clear as the moon in mid-sky
- name: 恬悦
  zh: 恬淡而喜悦
  en: Quietly delighted
- name: 甜馨
  zh: 甜美温馨
  en: Sweet and warm
- name: 桐羽
  zh: 梧桐上的凤羽
  en: A phoenix feather on the parasol tree
- name: 婉宁
  zh: 温婉安宁
  en: Gentle and calm
- name: 婉晴
  zh: 柔和如晴日
  en: Mild as a fine day
- name: 婉清
  zh: 柔美而明净
  en: Graceful and serene
- name: 婉柔
  zh: 性情柔顺温和
  en: Soft-spoken and tender
- name: 婉如
  zh: 温婉自然
  en: Naturally graceful
- name: 婉婷
  zh: 温婉而秀美
  en: Gentle and slender
- name: 婉仪
  zh: 仪态温婉
  en: Gentle in manner
- name: 婉瑜
  zh: 温婉如美玉
  en: Mild as fine jade
- name: 宛凝
  zh: 柔美而沉静
  en: Soft and still
- name: 宛彤
  zh: 宛如红霞
  en: Like a rosy sky
- name: 晚晴
  zh: 雨后晴光，格外珍贵
  en: A clear evening after rain
- name: 琬琰
  zh: 美玉，比喻美好的品德
  en: Two jades, an emblem of fine character
- name: 莞尔
  zh: 微微一笑
  en: A gentle smile
- name: 微雨
  zh: 细雨般轻柔
  en: Soft as fine rain
- name: 未央
  zh: 美好绵延不尽
  en: Joy without end
- name: 炜彤
  zh: 红润明亮，光彩照人
  en: Glowing a warm red
- name: 薇安
  zh: 柔美而平安
  en: A rose kept safe
- name: 夕岚
  zh: 傍晚山间的轻雾
  en: Evening mist in the hills
- name: 希妍
  zh: 满怀希望，美丽动人
  en: Hopeful and lovely
- name: 希悦
  zh: 希望与喜悦
  en: Hope and joy
- name: 曦月
  zh: 兼有日月的光辉
  en: The light of both sun and moon
- name: 汐玥
  zh: 晚潮送来的明珠
  en: A pearl brought by the evening tide
- name: 溪亭
  zh: 溪边亭畔，无忧无虑
  en: A carefree evening by the stream
- name: 溪月
  zh: 溪水中的月亮
  en: The moon in a brook
- name: 熙雯
  zh: 明亮的彩云
  en: Sunlit clouds
- name: 熙媛
  zh: 和乐而美好
  en: Happy and beautiful
- name: 夏岚
  zh: 夏日山间的清雾
  en: Cool mist on summer hills
- name: 夏萱
  zh: 夏日盛开的萱草
  en: A daylily in summer
- name: 娴雅
  zh: 文静而高雅
  en: Demure and elegant
- name: 宪英
  zh: 端正而出众
  en: Principled and outstanding
- name: 想容
  zh: 容颜如花
  en: A face that flowers call to mind
- name: 湘怡
  zh: 如湘水般秀美和悦
  en: Pleasant as the River Xiang
- name: 相宜
  zh: 怎样都恰到好处
  en: Just right in every way
- name: 祥云
  zh: 吉祥的云彩
  en: A cloud of good omen
- name: 孝慈
  zh: 孝顺而慈爱
  en: Devoted and tender
- name: 小荷
  zh: 初露才华
  en: A lotus just emerging
- name: 晓锦
  zh: 清晨繁花似锦
  en: A dawn rich with blossom
- name: 晓琳
  zh: 晨光里的碧玉
  en: Green jade at first light
- name: 晓晴
  zh: 清晨的晴空
  en: A clear morning sky
- name: 晓棠
  zh: 清晨的海棠
  en: Crab-apple blossom in the morning
- name: 晓彤
  zh: 拂晓的红霞
  en: The red glow of dawn
- name: 晓雯
  zh: 清晨的彩云
  en: Morning clouds
- name: 晓萱
  zh: 清晨的萱草
  en: A daylily at dawn
- name: 晓月
  zh: 拂晓的月亮
  en: The moon at daybreak
- name: 筱涵
  zh: 虚心而有涵养
  en: Modest as bamboo, and deep
- name: 筱雅
  zh: 如细竹般雅致
  en: Elegant as slender bamboo
- name: 筱月
  zh: 竹梢的月亮
  en: The moon above slender bamboo
- name: 心澄
  zh: 心境澄明
  en: A limpid heart
- name: 心恬
  zh: 内心恬静
  en: Inwardly serene
- name: 心妍
  zh: 心灵美好
  en: Beautiful at heart
- name: 心瑶
  zh: 心如美玉
  en: A heart of jade
- name: 心仪
  zh: 仪态如一，令人倾慕
  en: Constant in bearing, and admired for it
- name: 心怡
  zh: 心旷神怡
  en: A heart at ease
- name: 心语
  zh: 说出心里的话
  en: Words from the heart
- name: 心悦
  zh: 发自内心的喜悦
  en: Heartfelt joy
- name: 心月
  zh: 心如湖中明月
  en: A moon at the heart of the lake
- name: 新卉
  zh: 春雨后的新花
  en: New flowers after rain
- name: 新晴
  zh: 雨过天晴
  en: A sky just cleared
- name: 新燕
  zh: 带来春讯的燕子
  en: The first swallow of spring
- name: 新雨
  zh: 如雨后山林般清新
  en: Fresh as hills after rain
- name: 昕妍
  zh: 如晨光般美丽
  en: Fair as daybreak
- name: 昕瑶
  zh: 晨光中的美玉
  en: Jade in the early light
- name: 昕玥
  zh: 黎明时的明珠
  en: A pearl at daybreak
- name: 欣然
  zh: 欣然面对一切
  en: Meeting life gladly
- name: 欣彤
  zh: 欢快而热情
  en: Merry and warm
- name: 欣妍
  zh: 欢欣而明丽
  en: Joyful and fair
- name: 欣瑶
  zh: 快乐而珍贵
  en: Happy and cherished
- name: 欣怡
  zh: 欢欣而和悦
  en: Glad and good-natured
- name: 欣悦
  zh: 满心欢喜
  en: Full of delight
- name: 歆然
  zh: 欣喜自得
  en: Pleased and at ease
- name: 歆瑶
  zh: 令人欣羡的美玉
  en: Jade that all admire
- name: 馨宁
  zh: 温馨安宁
  en: Warm and peaceful
- name: 馨然
  zh: 自然芬芳
  en: Naturally fragrant
- name: 馨予
  zh: 把芬芳带给他人
  en: Giving fragrance to others
- name: 馨月
  zh: 芬芳的月夜
  en: A fragrant moonlit night
- name: 兴怡
  zh: 兴旺而和悦
  en: Thriving and cheerful
- name: 星妍
  zh: 如星辰般美丽
  en: Beautiful as the stars
- name: 星瑶
  zh: 如星光般闪耀的美玉
  en: Jade that shines like a star
- name: 星雨
  zh: 疏星微雨，清新灵动
  en: A few stars and a little rain
- name: 星玥
  zh: 星辰与明珠
  en: Star and pearl
- name: 琇莹
  zh: 如美石般晶莹
  en: Gleaming like a fine gem
- name: 学敏
  zh: 好学而聪敏
  en: Studious and quick
- name: 学雅
  zh: 好学而文雅
  en: Studious and refined
- name: 雪梅
  zh: 兼有雪的洁白与梅的清香
  en: White as snow, fragrant as plum
- name: 雪晴
  zh: 雪后初晴
  en: Sunshine on fresh snow
- name: 雪薇
  zh: 洁白的蔷薇
  en: A snow-white rose
- name: 雪莹
  zh: 如雪般晶莹
  en: Sparkling like snow
- name: 洵美
  zh: 确实美好
  en: Truly beautiful
- name: 雅涵
  zh: 雅致而有涵养
  en: Refined, with depth
- name: 雅琳
  zh: 雅致如碧玉
  en: Elegant as green jade
- name: 雅楠
  zh: 优雅而坚实
  en: Graceful and strong as nanmu
- name: 雅琴
  zh: 琴音般高雅
  en: Refined as the sound of a zither
- name: 雅晴
  zh: 优雅而开朗
  en: Elegant and sunny
- name: 雅婷
  zh: 文雅而亭亭玉立
  en: Elegant and graceful
- name: 雅雯
  zh: 雅丽如彩云
  en: Elegant as patterned clouds
- name: 雅馨
  zh: 高雅而芬芳
  en: Refined and fragrant
- name: 雅言
  zh: 谈吐文雅
  en: Refined in speech
- name: 嫣然
  zh: 笑容美好
  en: With a captivating smile
- name: 瑶月
  zh: 瑶台月色，清丽脱俗
  en: Moonlight on a jade terrace
- name: 叶蓁
  zh: 绿叶成荫，家宅兴旺
  en: In full leaf, like a thriving home
- name: 亦涵
  zh: 既聪慧又包容
  en: Both bright and accepting
- name: 亦萱
  zh: 也如萱草般无忧
  en: As carefree as a daylily
- name: 亦瑶
  zh: 也如美玉般珍贵
  en: As precious as any jade
- name: 以柔
  zh: 以柔克刚
  en: Strong through gentleness
- name: 以萱
  zh: 以欢乐化解忧愁
  en: Answering care with joy
- name: 伊涵
  zh: 秀美而有涵养
  en: Fair and cultivated
- name: 伊宁
  zh: 美好而安宁
  en: Lovely and serene
- name: 依晨
  zh: 与晨光相伴
  en: Close to the morning light
- name: 依琳
  zh: 可亲如温玉
  en: Endearing as warm jade
- name: 依诺
  zh: 信守诺言
  en: Keeping her word
- name: 依然
  zh: 初心依旧
  en: Still true to herself
- name: 宜之
  zh: 所到之处，和顺相宜
  en: Bringing harmony wherever she goes
- name: 怡君
  zh: 和悦而有君子之风
  en: Genial and honourable
- name: 怡宁
  zh: 和悦安宁
  en: Pleasant and peaceful
- name: 怡然
  zh: 怡然自得
  en: Happy and content
- name: 怡如
  zh: 和悦可亲
  en: Genial and easy to be with
- name: 怡萱
  zh: 快乐忘忧
  en: Too happy for cares
- name: 艺涵
  zh: 富有艺术涵养
  en: Steeped in the arts
- name: 艺馨
  zh: 德艺双馨
  en: Admired for both art and character
- name: 艺璇
  zh: 才艺如星玉生辉
  en: Talent that shines like a star
- name: 艺萱
  zh: 以才艺忘忧
  en: Carefree in her art
- name: 苡安
  zh: 如薏苡般朴实安康
  en: Wholesome and safe
- name: 映荷
  zh: 阳光下的荷花
  en: A lotus in sunlight
- name: 映葭
  zh: 清水映芦苇，素净安闲
  en: Reeds mirrored in still water
- name: 映彤
  zh: 红霞相映
  en: Reflecting a rosy sky
- name: 映雪
  zh: 映雪读书，勤奋纯洁
  en: Reading by the light of snow
- name: 映月
  zh: 清水映明月
  en: Water that mirrors the moon
- name: 樱宁
  zh: 樱花般宁静美好
  en: Peaceful as cherry blossom
- name: 盈袖
  zh: 花香盈袖
  en: Sleeves full of fragrance
- name: 颖慧
  zh: 聪颖而有智慧
  en: Sharp and wise
- name: 咏晴
  zh: 歌咏晴天
  en: Singing of sunny days
- name: 咏诗
  zh: 吟咏诗篇
  en: Reciting poems
- name: 永芳
  zh: 芬芳长存
  en: Lastingly fragrant
- name: 永晴
  zh: 心中常是晴天
  en: Always sunny at heart
- name: 有仪
  zh: 举止大方得体
  en: Poised and well mannered
- name: 玉冰
  zh: 冰清玉洁
  en: Pure as ice and jade
- name: 语晨
  zh: 清晨的第一声问候
  en: The first greeting of the morning
- name: 语涵
  zh: 言语含蓄有度
  en: Measured and thoughtful in speech
- name: 语宁
  zh: 言语使人安宁
  en: Words that bring calm
- name: 语乔
  zh: 谈吐不凡，自立挺拔
  en: Well spoken and standing tall
- name: 语柔
  zh: 言语温柔
  en: Gently spoken
- name: 语彤
  zh: 言语热忱
  en: Warm in speech
- name: 语桐
  zh: 梧桐树下轻声细语
  en: Soft words under a parasol tree
- name: 语汐
  zh: 如晚潮低语
  en: The murmur of the evening tide
- name: 语嫣
  zh: 言笑嫣然
  en: Speaking with a lovely smile
- name: 雨菲
  zh: 雨中花草更芬芳
  en: Flowers sweeter for the rain
- name: 雨涵
  zh: 如雨般润泽包容
  en: Gentle and all-embracing as rain
- name: 雨荷
  zh: 雨中的荷花
  en: A lotus in the rain
- name: 雨娟
  zh: 雨后新竹般秀净
  en: Graceful as rain-washed bamboo
- name: 雨晴
  zh: 风雨之后见晴天
  en: Sunshine that follows rain
- name: 雨秋
  zh: 秋雨初歇，清爽宁静
  en: The calm after autumn rain
- name: 雨柔
  zh: 细雨般温柔
  en: Tender as light rain
- name: 雨彤
  zh: 雨后的红霞
  en: A red sky after rain
- name: 雨桐
  zh: 雨润梧桐，清新挺秀
  en: A parasol tree freshened by rain
- name: 雨薇
  zh: 雨后的蔷薇
  en: A rose after rain
- name: 雨欣
  zh: 如草木逢雨般欣喜
  en: Glad as plants in rain
- name: 雨萱
  zh: 雨中萱草，无忧无虑
  en: A carefree daylily in the rain
- name: 雨烟
  zh: 烟雨般柔美
  en: Soft as misty rain
- name: 雨遥
  zh: 细雨中远远的春色
  en: Spring glimpsed through fine rain
- name: 元熙
  zh: 新的开始，光明和乐
  en: A bright and happy beginning
- name: 悦涵
  zh: 愉悦而包容
  en: Cheerful and tolerant
- name: 悦宁
  zh: 喜悦安宁
  en: Glad and tranquil
- name: 悦然
  zh: 喜悦自在
  en: Happy by nature
- name: 悦彤
  zh: 喜气洋洋
  en: Glowing with joy
- name: 悦溪
  zh: 欢快的溪流
  en: A merry brook
- name: 悦心
  zh: 内心愉悦澄明
  en: A glad, clear heart
- name: 玥涵
  zh: 如明珠般光华内敛
  en: A pearl with an inner glow
- name: 玥宁
  zh: 掌上明珠，一生安宁
  en: A cherished pearl, kept in peace
- name: 玥彤
  zh: 红润的明珠
  en: A rosy pearl
- name: 玥瑶
  zh: 明珠与美玉
  en: Pearl and jasper
- name: 云裳
  zh: 以云为衣，轻盈飘逸
  en: Dressed in clouds
- name: 云锦
  zh: 如彩云织成的锦绣
  en: A brocade of clouds
- name: 云霓
  zh: 如云霞彩虹般绚烂
  en: Clouds and rainbows
- name: 云珊
  zh: 云霞与珊瑚
  en: Cloud and coral
- name: 云舒
  zh: 如云舒卷，从容自在
  en: Easy as unfurling clouds
- name: 云溪
  zh: 云下的清溪
  en: A brook beneath the clouds
- name: 云秀
  zh: 云端秀色
  en: Beauty above the clouds
- name: 云影
  zh: 水中云影，明净悠然
  en: Clouds mirrored in a pond
- name: 芸华
  zh: 繁花明丽
  en: A wealth of golden flowers
- name: 芸熙
  zh: 书香与光明
  en: The scent of books, and light
- name: 芸萱
  zh: 芸香与萱草
  en: Fragrant herb and daylily
- name: 蕴涵
  zh: 才德深藏
  en: Rich in hidden gifts
- name: 蕴仪
  zh: 内蕴深厚，仪态大方
  en: Poise that comes from depth
- name: 韵涵
  zh: 气韵含蓄
  en: Understated charm
- name: 韵竹
  zh: 风过竹林的清韵
  en: The music of wind in bamboo
- name: 朝雨
  zh: 清晨细雨，洗净轻尘
  en: Morning rain
- name: 之瑶
  zh: 以美玉回报真情
  en: Jasper given in return for kindness
- name: 知春
  zh: 最先感知春意
  en: First to sense the spring
- name: 知暖
  zh: 体贴而温暖
  en: Quick to feel and give warmth
- name: 知微
  zh: 能从细微处见真章
  en: Noticing the smallest things
- name: 知夏
  zh: 知晓夏日的热烈
  en: Knowing the warmth of summer
- name: 知意
  zh: 善解人意
  en: Quick to understand others
- name: 知韵
  zh: 懂得美与韵律
  en: With an ear for beauty
- name: 芷涵
  zh: 芬芳内蕴
  en: Fragrance held within
- name: 芷宁
  zh: 清雅安宁
  en: Fresh and tranquil
- name: 芷晴
  zh: 晴日里的香草
  en: Sweet herbs in the sun
- name: 芷柔
  zh: 清香而柔和
  en: Softly fragrant
- name: 芷若
  zh: 白芷与杜若，两种香草
  en: Two fragrant herbs of the riverbank
- name: 芷萱
  zh: 芬芳而无忧
  en: Fragrant and free of care
- name: 芷妍
  zh: 如香草般清丽
  en: Fair as sweet angelica
- name: 竹露
  zh: 竹叶上的清露
  en: Dew on bamboo
- name: 竹猗
  zh: 如新竹般秀美
  en: Lovely as young bamboo
- name: 灼华
  zh: 如桃花盛开般明艳
  en: Radiant as peach blossom
- name: 子宜
  zh: 大方得体
  en: Graceful in any setting
- name: 子悦
  zh: 快乐的孩子
  en: A happy child
- name: 子月
  zh: 月中桂子，清香悠远
  en: Osmanthus from the moon
- name: 梓涵
  zh: 如梓树成材，富有涵养
  en: Sturdy as a catalpa, with inner depth
- name: 梓晴
  zh: 晴空下的梓树
  en: A catalpa under a clear sky
- name: 梓萱
  zh: 茁壮而无忧
  en: Thriving and carefree
- name: 梓妍
  zh: 茁壮而秀美
  en: Strong and fair
- name: 紫菲
  zh: 红紫芳菲，春意正浓
  en: A flourish of purple blossom
- name: 紫涵
  zh: 高贵而含蓄
  en: Noble and reserved
- name: 紫萱
  zh: 紫色的忘忧草
  en: A purple daylily
- name: 紫嫣
  zh: 如紫花盛开，明艳动人
  en: Vivid as a garden in bloom
- name: 宗慧
  zh: 家族中聪慧的人
  en: The family’s bright one
- name: 祖仪
  zh: 承继先人的风仪
  en: Graceful, as her forebears were
