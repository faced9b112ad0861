# Names mostly given to boys, by length and then pinyin.

- name: 昂
  zh: 昂首向前
  en: Head held high
- name: 奥
  zh: 学识精深
  en: Profound
- name: 翱
  zh: 在高空自在盘旋
  en: Wheeling high in the sky
- name: 遨
  zh: 遨游四方
  en: Roaming far and free
- name: 柏
  zh: 经冬不凋的柏树
  en: A cypress, green all winter
- name: 彬
  zh: 文雅有礼
  en: Well mannered
- name: 斌
  zh: 文武双全
  en: Both scholarly and brave
- name: 博
  zh: 博学多才
  en: Widely learned
- name: 策
  zh: 善于谋划
  en: Good at making plans
- name: 昶
  zh: 白昼悠长，心境舒畅
  en: A long, bright day
- name: 超
  zh: 超群出众
  en: Surpassing the rest
- name: 城
  zh: 坚固可靠
  en: Dependable as a city wall
- name: 成
  zh: 有所成就
  en: Accomplished
- name: 承
  zh: 承前启后
  en: Carrying the family forward
- name: 诚
  zh: 真诚守信
  en: Sincere
- name: 驰
  zh: 奔向四方
  en: Galloping far
- name: 崇
  zh: 崇高可敬
  en: Held in high esteem
- name: 川
  zh: 如江河奔流不息
  en: A river that never stops
- name: 聪
  zh: 耳聪目明
  en: Quick to understand
- name: 达
  zh: 通达顺遂
  en: Open-minded and successful
- name: 岱
  zh: 泰山的别称
  en: An old name for Mount Tai
- name: 棣
  zh: 棠棣之花，手足情深
  en: A blossom that stands for brotherly love
- name: 栋
  zh: 支撑屋宇的栋梁
  en: The beam that holds up the roof
- name: 铎
  zh: 古时宣教的大铃
  en: A great bell that calls people to learn
- name: 飞
  zh: 自由地飞翔
  en: Free as a bird in flight
- name: 峰
  zh: 勇攀高峰
  en: A mountain peak
- name: 锋
  zh: 勇为先锋
  en: At the leading edge
- name: 瀚
  zh: 浩瀚无边
  en: Vast as the ocean
- name: 翰
  zh: 文采出众
  en: A gifted pen
- name: 杭
  zh: 一苇可渡，勇往直前
  en: A boat that crosses wide waters
- name: 航
  zh: 扬帆远航
  en: Setting out on a voyage
- name: 昊
  zh: 广阔的天空
  en: The boundless sky
- name: 浩
  zh: 浩大宽广
  en: Vast and generous
- name: 皓
  zh: 洁白明亮
  en: Bright as the full moon
- name: 赫
  zh: 显赫盛大
  en: Illustrious
- name: 恒
  zh: 持之以恒
  en: Persevering
- name: 衡
  zh: 公正持平
  en: Fair and balanced
- name: 弘
  zh: 恢弘大度
  en: Magnanimous
- name: 鸿
  zh: 志如鸿鹄
  en: A wild goose, flying far
- name: 晖
  zh: 温暖的阳光
  en: Warm sunshine
- name: 辉
  zh: 光辉四射
  en: Full of splendour
- name: 健
  zh: 健康强壮
  en: Healthy and strong
- name: 坚
  zh: 意志坚定
  en: Firm of purpose
- name: 杰
  zh: 才能出众
  en: A person of distinction
- name: 俊
  zh: 才貌出众
  en: Handsome and talented
- name: 峻
  zh: 如高山般挺拔
  en: Tall as a mountain
- name: 钧
  zh: 举足轻重
  en: A person of weight
- name: 骏
  zh: 如骏马奔腾
  en: A fine horse at full gallop
- name: 凯
  zh: 凯歌高奏
  en: Triumphant
- name: 恺
  zh: 和乐安详
  en: Good-humoured
- name: 楷
  zh: 堪为楷模
  en: A model for others
- name: 铠
  zh: 坚强，能守护他人
  en: Armour that protects
- name: 锴
  zh: 精铁，坚固可靠
  en: Fine, strong iron
- name: 康
  zh: 健康安乐
  en: Healthy and content
- name: 魁
  zh: 出类拔萃的魁首
  en: First among peers
- name: 坤
  zh: 如大地般厚德
  en: Generous as the earth
- name: 朗
  zh: 开朗明快
  en: Bright and open
- name: 磊
  zh: 光明磊落
  en: Open and honest
- name: 亮
  zh: 光明坦荡
  en: Bright and candid
- name: 梁
  zh: 撑起屋宇的大梁
  en: The beam that holds up the house
- name: 麟
  zh: 麒麟，祥瑞而仁厚
  en: The qilin, a kind and lucky creature
- name: 铭
  zh: 铭记于心
  en: Engraved on the heart
- name: 磐
  zh: 坚如磐石
  en: Steady as bedrock
- name: 鹏
  zh: 鹏程万里
  en: The great roc, bound far
- name: 启
  zh: 开启新局
  en: Opening the way
- name: 岐
  zh: 聪慧早成
  en: Bright from an early age
- name: 骐
  zh: 矫健的骏马
  en: A fine swift horse
- name: 麒
  zh: 麒麟，杰出而吉祥
  en: The qilin, sign of a gifted child
- name: 谦
  zh: 谦逊有礼
  en: Modest
- name: 骞
  zh: 高飞远举
  en: Flying high
- name: 勤
  zh: 勤勉不懈
  en: Tireless
- name: 钦
  zh: 令人钦佩
  en: Worthy of respect
- name: 嵘
  zh: 山势高峻，才华出众
  en: Towering, like a high crag
- name: 荣
  zh: 草木繁茂，事业兴旺
  en: Thriving and honoured
- name: 儒
  zh: 温文儒雅
  en: A gentle scholar
- name: 锐
  zh: 敏锐进取
  en: Sharp and enterprising
- name: 森
  zh: 如森林般生机盎然
  en: A living forest
- name: 绍
  zh: 继往开来
  en: Carrying on a tradition
- name: 晟
  zh: 光明兴盛
  en: Bright and flourishing
- name: 舜
  zh: 以仁孝著称的古代贤君
  en: A sage king, known for his kindness
- name: 硕
  zh: 学识丰厚，成果丰硕
  en: Great in learning and achievement
- name: 铄
  zh: 明亮而精神健旺
  en: Gleaming with vigour
- name: 嵩
  zh: 如嵩山般高大
  en: Lofty as Mount Song
- name: 松
  zh: 四季常青的松树
  en: An evergreen pine
- name: 坦
  zh: 胸怀坦荡
  en: Frank and open
- name: 堂
  zh: 堂堂正正
  en: Upright and dignified
- name: 涛
  zh: 气势如波涛
  en: A great wave
- name: 韬
  zh: 胸有韬略
  en: Quietly resourceful
- name: 腾
  zh: 奔腾向上
  en: Galloping ahead
- name: 廷
  zh: 端正稳重，堪当大任
  en: Dignified and fit for office
- name: 伟
  zh: 志向宏大
  en: Great in stature and aim
- name: 崴
  zh: 山势雄伟
  en: A mighty mountain
- name: 巍
  zh: 高大稳重
  en: Majestic as a mountain
- name: 炜
  zh: 光明而热忱
  en: Bright and ardent
- name: 贤
  zh: 德才兼备
  en: Virtuous and able
- name: 祥
  zh: 祥瑞相伴
  en: Attended by good omens
- name: 骁
  zh: 勇健果敢
  en: Brave and dashing
- name: 修
  zh: 修身立德
  en: Self-cultivated
- name: 旭
  zh: 初升的太阳
  en: The rising sun
- name: 煊
  zh: 温暖而光明
  en: Warm and luminous
- name: 轩
  zh: 气宇轩昂
  en: Of lofty bearing
- name: 铉
  zh: 举鼎的器具，比喻栋梁
  en: The bar that lifts a ritual cauldron
- name: 勋
  zh: 建立功勋
  en: Distinguished by merit
- name: 岩
  zh: 坚如山石
  en: Solid as rock
- name: 彦
  zh: 有才学的人
  en: A person of learning
- name: 尧
  zh: 高远，也是古代贤君之名
  en: Lofty, the name of a sage king
- name: 曜
  zh: 日光照耀
  en: Shining like the sun
- name: 耀
  zh: 光彩夺目
  en: Resplendent
- name: 烨
  zh: 火光明盛
  en: Blazing bright
- name: 野
  zh: 如旷野般自由开阔
  en: Wide and free as open country
- name: 屹
  zh: 屹立不摇
  en: Standing unshaken
- name: 毅
  zh: 坚毅果决
  en: Resolute
- name: 熠
  zh: 熠熠生辉
  en: Sparkling
- name: 翼
  zh: 振翅高飞的羽翼
  en: Wings to fly with
- name: 勇
  zh: 勇敢无畏
  en: Brave and fearless
- name: 宇
  zh: 气度如天宇般开阔
  en: Wide as the sky
- name: 煜
  zh: 光辉照耀
  en: Shining like a flame
- name: 裕
  zh: 丰裕宽厚
  en: Abundant and generous
- name: 渊
  zh: 学识渊博
  en: Deep in learning
- name: 远
  zh: 志向远大
  en: Far-reaching in ambition
- name: 岳
  zh: 高大的山岳
  en: A great mountain
- name: 跃
  zh: 活力充沛，奋力向上
  en: Leaping upward
- name: 泽
  zh: 恩泽惠人
  en: Generous to others
- name: 展
  zh: 施展抱负
  en: Unfolding his ambitions
- name: 钊
  zh: 勉励上进
  en: Spurring oneself on
- name: 哲
  zh: 富有智慧
  en: Wise
- name: 峥
  zh: 高峻不凡
  en: Steep and striking
- name: 正
  zh: 正直端方
  en: Upright
- name: 铮
  zh: 铁骨铮铮
  en: Ringing with integrity
- name: 智
  zh: 聪明有智慧
  en: Clever and wise
- name: 洲
  zh: 胸怀五洲
  en: Broad as a continent
- name: 卓
  zh: 卓越不凡
  en: Outstanding
- name: 安邦
  zh: 安定家国
  en: Keeping the land at peace
- name: 安仁
  zh: 安心行仁
  en: At home in kindness
- name: 柏承
  zh: 如松柏常青，代代相承
  en: Evergreen from one generation to the next
- name: 柏霖
  zh: 雨中常青的柏树
  en: A cypress green in the rain
- name: 柏言
  zh: 言语如松柏般可靠
  en: As good as his word, like the evergreen
- name: 柏宇
  zh: 坚贞而大气
  en: Steadfast and broad-minded
- name: 邦彦
  zh: 国之俊才
  en: The finest in the land
- name: 北辰
  zh: 如北极星般坚定
  en: Steady as the Pole Star
- name: 本源
  zh: 不忘根本
  en: Never forgetting the source
- name: 彬然
  zh: 温文有礼
  en: Courteous by nature
- name: 秉诚
  zh: 秉持真诚
  en: Holding to sincerity
- name: 秉德
  zh: 坚守德行
  en: Holding fast to virtue
- name: 秉谦
  zh: 秉持谦逊
  en: Holding to modesty
- name: 秉文
  zh: 秉持文德
  en: Upholding culture and virtue
- name: 博涵
  zh: 博学而有涵养
  en: Learned and cultivated
- name: 博瀚
  zh: 学识浩瀚
  en: An ocean of learning
- name: 博睿
  zh: 博学睿智
  en: Erudite and wise
- name: 博文
  zh: 广泛学习，富有学识
  en: Broadly educated
- name: 博闻
  zh: 见闻广博
  en: Widely informed
- name: 博轩
  zh: 博学而气度不凡
  en: Learned and distinguished
- name: 博衍
  zh: 学问广博，绵延不绝
  en: Learning that keeps spreading
- name: 博渊
  zh: 学问广博精深
  en: Broad and deep in learning
- name: 博远
  zh: 学识广博，目光长远
  en: Learned and far-sighted
- name: 博约
  zh: 博览而能守要
  en: Broad in study, focused in practice
- name: 昌霖
  zh: 得甘霖而昌盛
  en: Thriving in timely rain
- name: 昌睿
  zh: 事业昌盛，见识通达
  en: Prosperous and far-sighted
- name: 昌远
  zh: 昌盛而长久
  en: Prospering for generations
- name: 宸瑞
  zh: 高天降下的祥瑞
  en: A blessing from on high
- name: 宸睿
  zh: 高远而睿智
  en: Lofty and wise
- name: 晨朗
  zh: 清朗的早晨
  en: A clear morning
- name: 晨林
  zh: 晨光中的树林
  en: A wood at daybreak
- name: 晨睿
  zh: 如清晨般头脑清明
  en: Clear-headed as the morning
- name: 晨轩
  zh: 朝气蓬勃，气度不凡
  en: Fresh and confident
- name: 晨阳
  zh: 清晨的太阳
  en: The early sun
- name: 辰逸
  zh: 如星辰般超逸
  en: Free as the stars
- name: 成峰
  zh: 自成一座高峰
  en: Becoming a peak
- name: 承恩
  zh: 承受恩惠，心怀感激
  en: Blessed and thankful
- name: 承翰
  zh: 继承书香
  en: Heir to a love of letters
- name: 承熙
  zh: 承接光明与兴盛
  en: Inheriting a bright future
- name: 承宇
  zh: 能担当一片天地
  en: Able to hold up the sky
- name: 承泽
  zh: 承继先人的恩泽
  en: Heir to his family’s blessings
- name: 承志
  zh: 继承志向
  en: Carrying on a purpose
- name: 澄江
  zh: 胸怀如江水般澄明
  en: A clear river
- name: 澄宇
  zh: 澄澈的天空
  en: A limpid sky
- name: 诚明
  zh: 真诚而明达
  en: Sincere and clear-minded
- name: 诚毅
  zh: 真诚而坚毅
  en: Sincere and steadfast
- name: 崇光
  zh: 高贵的光华
  en: A noble glow
- name: 崇文
  zh: 崇尚文化
  en: Honouring learning
- name: 传铭
  zh: 把教诲铭记并传下去
  en: Remembering, and handing on
- name: 传文
  zh: 传承文脉
  en: Handing on the love of letters
- name: 传泽
  zh: 把恩泽传给后人
  en: Passing kindness on
- name: 春江
  zh: 春水浩荡，生机无限
  en: A river in spring
- name: 淳风
  zh: 淳厚的风范
  en: Honest, simple ways
- name: 存朴
  zh: 保持质朴
  en: Keeping a plain, honest nature
- name: 大成
  zh: 有大的成就
  en: Great in achievement
- name: 大川
  zh: 胸怀如大江大河
  en: Broad as a great river
- name: 道远
  zh: 担当重任，行稳致远
  en: Ready for a long road
- name: 德邻
  zh: 有德之人不孤单
  en: Goodness that draws good company
- name: 德茂
  zh: 德行深厚
  en: Rich in virtue
- name: 德润
  zh: 以德滋养身心
  en: Enriched by virtue
- name: 德昭
  zh: 美德彰明
  en: Virtue plain to see
- name: 棣华
  zh: 手足同心，相亲相爱
  en: Cherry blossom, the emblem of close siblings
- name: 东霖
  zh: 东来的甘霖
  en: Good rain from the east
- name: 笃行
  zh: 踏实践行
  en: Earnest in action
- name: 恩泽
  zh: 恩惠润泽
  en: Grace that nourishes
- name: 丰年
  zh: 年年丰足
  en: A year of plenty
- name: 福安
  zh: 有福而平安
  en: Blessed and safe
- name: 福霖
  zh: 福泽如甘霖
  en: Blessings like timely rain
- name: 高朗
  zh: 志趣高远，心地明朗
  en: High-minded and open-hearted
- name: 贯之
  zh: 坚持到底
  en: Following one thread to the end
- name: 广源
  zh: 源头宽广，流之不竭
  en: A broad spring that never runs dry
- name: 广泽
  zh: 恩泽广布
  en: Generous far and wide
- name: 国安
  zh: 家国平安
  en: Peace for home and country
- name: 国栋
  zh: 国家的栋梁
  en: A pillar of the country
- name: 国豪
  zh: 一国的豪杰
  en: A hero of the land
- name: 国梁
  zh: 能担大任的栋梁之材
  en: A beam that can bear the roof
- name: 国轩
  zh: 气宇轩昂，心怀家国
  en: Of noble bearing, and loyal to home
- name: 海川
  zh: 海纳百川
  en: The sea that takes in every river
- name: 海峰
  zh: 如海之深，如峰之高
  en: Deep as the sea, high as a peak
- name: 海平
  zh: 胸怀宽广而平和
  en: Wide and calm as the sea
- name: 海生
  zh: 如海上朝阳初生
  en: Rising like the sun from the sea
- name: 海涛
  zh: 大海的波涛
  en: Waves of the sea
- name: 寒松
  zh: 岁寒不凋的青松
  en: A pine in winter
- name: 瀚文
  zh: 文采浩瀚
  en: Vast in learning
- name: 瀚宇
  zh: 浩瀚的天宇
  en: The immense universe
- name: 翰飞
  zh: 振翅高飞，直上云天
  en: Flying high on strong wings
- name: 翰林
  zh: 文士云集
  en: A forest of writing brushes
- name: 昊霖
  zh: 天降甘霖
  en: Rain from a generous sky
- name: 昊然
  zh: 如天空般坦荡
  en: Open as the sky
- name: 昊阳
  zh: 长空中的太阳
  en: The sun in a wide sky
- name: 昊哲
  zh: 心胸广阔而明智
  en: Large-minded and wise
- name: 浩辰
  zh: 浩瀚的星空
  en: A vast field of stars
- name: 浩风
  zh: 胸怀坦荡，意气风发
  en: A great spirit in a fresh wind
- name: 浩铭
  zh: 铭记远大的志向
  en: Keeping great aims in mind
- name: 浩然
  zh: 正大刚直的气概
  en: A great and upright spirit
- name: 浩轩
  zh: 胸襟开阔，气宇不凡
  en: Broad-minded and distinguished
- name: 浩洋
  zh: 如海洋般浩荡
  en: Boundless as the ocean
- name: 浩宇
  zh: 胸怀如天宇般广大
  en: A mind as vast as the universe
- name: 浩泽
  zh: 恩泽广大
  en: Widely generous
- name: 皓辰
  zh: 明亮的星辰
  en: A brilliant star
- name: 皓然
  zh: 光明洁白
  en: Bright and unblemished
- name: 皓轩
  zh: 光明磊落，气宇轩昂
  en: Upright and imposing
- name: 皓宇
  zh: 明月照亮的夜空
  en: A moonlit sky
- name: 鹤鸣
  zh: 才德自会远扬
  en: A crane whose call carries far
- name: 恒升
  zh: 持之以恒，步步向上
  en: Rising steadily
- name: 宏毅
  zh: 志向宏大，意志坚强
  en: Ambitious and determined
- name: 宏远
  zh: 抱负宏大长远
  en: Grand and far-reaching
- name: 弘道
  zh: 把正道发扬光大
  en: Carrying the Way forward
- name: 弘睿
  zh: 宽宏而睿智
  en: Generous and wise
- name: 弘文
  zh: 弘扬文化
  en: Spreading culture
- name: 弘毅
  zh: 胸襟宽广，意志坚定
  en: Broad-minded and resolute
- name: 弘宇
  zh: 气度恢弘
  en: Grand in spirit
- name: 泓毅
  zh: 深沉而坚毅
  en: Deep and resolute
- name: 泓宇
  zh: 深沉而开阔
  en: Deep and wide
- name: 洪涛
  zh: 胸怀如浩荡的波涛
  en: A heart as wide as great waves
- name: 洪毅
  zh: 志向宏大而坚毅
  en: Great in aim and firm in will
- name: 鸿飞
  zh: 如鸿雁高飞
  en: A wild goose in high flight
- name: 鸿儒
  zh: 学识渊博的学者
  en: A great scholar
- name: 鸿煊
  zh: 事业盛大，光彩照人
  en: Great and glowing
- name: 厚德
  zh: 德行宽厚，能容万物
  en: Deep in virtue
- name: 厚泽
  zh: 宽厚而惠及他人
  en: Large-hearted and giving
- name: 怀德
  zh: 心中常存德行
  en: Cherishing virtue
- name: 怀信
  zh: 心怀诚信
  en: Holding to good faith
- name: 怀远
  zh: 胸怀远方
  en: With far places in his heart
- name: 焕文
  zh: 才华光彩夺目
  en: Shining with talent
- name: 焕章
  zh: 文采焕发
  en: Brilliantly accomplished
- name: 既明
  zh: 心中已然明澈
  en: Already seeing clearly
- name: 继航
  zh: 接过船桨，继续远航
  en: Sailing on where others led
- name: 继贤
  zh: 继承先贤的风范
  en: Following the worthies of old
- name: 继扬
  zh: 继承并发扬家风
  en: Carrying the family’s ways further
- name: 霁林
  zh: 雪霁林明
  en: Woods in the light after snow
- name: 嘉诚
  zh: 美好而诚实
  en: Fine and honest
- name: 嘉豪
  zh: 善良而豪爽
  en: Good and open-handed
- name: 嘉铭
  zh: 把美德铭记于心
  en: Keeping goodness at heart
- name: 嘉木
  zh: 美好的树木
  en: A fine tree
- name: 嘉瑞
  zh: 美好的祥瑞
  en: A happy omen
- name: 嘉树
  zh: 如佳木般扎根成材
  en: A fine tree, firmly rooted
- name: 嘉澍
  zh: 及时的好雨
  en: Good and timely rain
- name: 嘉轩
  zh: 品行美好，气度轩昂
  en: Fine in conduct and in bearing
- name: 嘉佑
  zh: 美善而得护佑
  en: Good and well protected
- name: 家栋
  zh: 家中的栋梁
  en: The pillar of the family
- name: 家和
  zh: 家和万事兴
  en: Harmony at home
- name: 家骏
  zh: 家中的千里马
  en: The family’s swift horse
- name: 家铭
  zh: 铭记家风
  en: Keeping the family’s values
- name: 建安
  zh: 建业而安居
  en: Building a peaceful life
- name: 建霖
  zh: 有所建树，惠泽他人
  en: Achieving much for the good of others
- name: 建勋
  zh: 建立功业
  en: Achieving great things
- name: 江城
  zh: 江山如画，气象明朗
  en: A bright town on the river
- name: 江帆
  zh: 江上的风帆
  en: A sail on the river
- name: 江天
  zh: 江天一色，气象开阔
  en: Wide as river and sky
- name: 江源
  zh: 大江的源头
  en: The source of a great river
- name: 金声
  zh: 如钟声般洪亮悠远
  en: Resonant as a bronze bell
- name: 锦程
  zh: 前程似锦，一路顺遂
  en: A splendid road ahead
- name: 锦航
  zh: 锦绣航程
  en: A splendid voyage
- name: 锦鸿
  zh: 锦绣前程，鸿图大展
  en: Great plans and a bright future
- name: 锦泽
  zh: 华美而仁厚
  en: Splendid and generous
- name: 劲诚
  zh: 坚强而忠诚
  en: Strong and loyal
- name: 敬熙
  zh: 恭敬而光明
  en: Respectful and radiant
- name: 敬行
  zh: 行事恭谨
  en: Respectful in deed
- name: 敬轩
  zh: 恭敬而大方
  en: Respectful and dignified
- name: 敬之
  zh: 常怀敬畏
  en: Full of reverence
- name: 景琛
  zh: 如珍宝般受人景仰
  en: Admired like a treasure
- name: 景辰
  zh: 良辰美景，生逢其时
  en: Born under a bright star
- name: 景澄
  zh: 景色澄明
  en: A clear, bright view
- name: 景福
  zh: 洪福绵长
  en: Great and lasting blessings
- name: 景铄
  zh: 盛大而明亮
  en: Grand and gleaming
- name: 景新
  zh: 气象一新
  en: A whole new prospect
- name: 景行
  zh: 行走正道，光明磊落
  en: One who walks the great road
- name: 景轩
  zh: 前程光明，气度轩昂
  en: A bright future, proudly met
- name: 景曜
  zh: 光彩照耀
  en: Shining splendour
- name: 靖川
  zh: 平静的大河
  en: A calm, wide river
- name: 靖宇
  zh: 安定四方
  en: Bringing peace to all around
- name: 靖远
  zh: 安定而致远
  en: Peace that reaches far
- name: 俊驰
  zh: 才华尽情施展
  en: Talent given free rein
- name: 俊豪
  zh: 才华出众，性情豪爽
  en: Gifted and generous
- name: 俊杰
  zh: 才智出众的人
  en: A person of outstanding talent
- name: 俊楷
  zh: 才德堪为楷模
  en: Talented and exemplary
- name: 俊朗
  zh: 英俊开朗
  en: Handsome and cheerful
- name: 俊熙
  zh: 俊朗而光明
  en: Handsome and radiant
- name: 俊彦
  zh: 杰出的才士
  en: An eminent scholar
- name: 俊逸
  zh: 才华出众，飘逸不凡
  en: Gifted and dashing
- name: 俊哲
  zh: 才智卓越
  en: Exceptionally wise
- name: 君和
  zh: 与人和睦，又有主见
  en: Agreeable, with a mind of one’s own
- name: 君泰
  zh: 安详而不骄傲
  en: At ease, without pride
- name: 峻峰
  zh: 高峻的山峰
  en: A towering peak
- name: 峻熙
  zh: 高峻而光明
  en: Lofty and bright
- name: 钧天
  zh: 天的中央，气象宏大
  en: The centre of the heavens
- name: 钧泽
  zh: 稳重而仁厚
  en: Weighty and generous
- name: 骏驰
  zh: 骏马奔驰
  en: A fine horse running
- name: 骏逸
  zh: 才气奔放
  en: Swift and spirited
- name: 凯风
  zh: 和暖的南风
  en: The warm south wind
- name: 凯瑞
  zh: 胜利与吉祥
  en: Victory and good fortune
- name: 凯文
  zh: 和乐而有文采
  en: Cheerful and cultured
- name: 凯旋
  zh: 得胜归来
  en: Returning in triumph
- name: 恺乐
  zh: 和乐欢畅
  en: Genial and merry
- name: 楷瑞
  zh: 端正而吉祥
  en: Upright and fortunate
- name: 康睿
  zh: 健康而聪慧
  en: Healthy and bright
- name: 克明
  zh: 能够明察事理
  en: Able to see things clearly
- name: 克勤
  zh: 能够勤勉
  en: Capable of hard work
- name: 可为
  zh: 大有可为
  en: Full of promise
- name: 坤鹏
  zh: 脚踏大地，志在长空
  en: Feet on the earth, eyes on the sky
- name: 朗清
  zh: 明朗清爽
  en: Bright and fresh
- name: 朗行
  zh: 光明磊落地前行
  en: Walking in the open
- name: 乐康
  zh: 快乐安康
  en: Happy and healthy
- name: 乐山
  zh: 仁厚如山
  en: Kind and steady as a mountain
- name: 乐湛
  zh: 深长的喜乐
  en: Deep delight
- name: 磊然
  zh: 坦荡磊落
  en: Frank and above board
- name: 礼谦
  zh: 知礼而谦让
  en: Courteous and unassuming
- name: 立本
  zh: 根基扎实
  en: Firm at the root
- name: 立成
  zh: 立身而后成事
  en: Standing firm and accomplishing much
- name: 立诚
  zh: 以诚立身
  en: Standing on sincerity
- name: 立达
  zh: 立身通达
  en: Established and open-minded
- name: 立恒
  zh: 立志有恒
  en: Steadfast in resolve
- name: 立人
  zh: 自立，也成就他人
  en: Helping others to stand
- name: 立轩
  zh: 自立而轩昂
  en: Independent and confident
- name: 立言
  zh: 留下有价值的言论
  en: Leaving words worth keeping
- name: 良翰
  zh: 贤良的栋梁
  en: A good and steady mainstay
- name: 临风
  zh: 风度翩翩
  en: Standing graceful in the wind
- name: 令德
  zh: 美好的品德
  en: Of fine character
- name: 令望
  zh: 德望受人敬重
  en: Held in high regard
- name: 凌山
  zh: 勇于攀登高峰
  en: Bound for the summit
- name: 敏求
  zh: 孜孜探求
  en: Keen in the search for knowledge
- name: 明德
  zh: 光明的德行
  en: Bright virtue
- name: 明河
  zh: 璀璨的银河
  en: The shining Milky Way
- name: 明峻
  zh: 明达而刚正
  en: Clear-headed and firm
- name: 明朗
  zh: 心地光明，性格爽朗
  en: Sunny and straightforward
- name: 明谦
  zh: 明理而谦逊
  en: Sensible and modest
- name: 明泉
  zh: 月下清泉，明净长流
  en: A bright, unfailing spring
- name: 明睿
  zh: 聪明睿智
  en: Intelligent and astute
- name: 明松
  zh: 明朗而坚毅
  en: Bright and steadfast
- name: 明轩
  zh: 明朗而轩昂
  en: Bright and confident
- name: 明远
  zh: 明察而有远见
  en: Clear and far-sighted
- name: 明泽
  zh: 光明而仁厚
  en: Bright and benevolent
- name: 明哲
  zh: 明智而通晓事理
  en: Clear-sighted and wise
- name: 铭恩
  zh: 心怀感恩
  en: Grateful at heart
- name: 铭轩
  zh: 气度令人难忘
  en: Memorable in bearing
- name: 铭远
  zh: 声名远播
  en: Known far and wide
- name: 铭泽
  zh: 铭记恩泽
  en: Never forgetting a kindness
- name: 铭哲
  zh: 铭记先哲的教诲
  en: Keeping the lessons of the wise
- name: 墨轩
  zh: 满室墨香
  en: A study scented with ink
- name: 沐宸
  zh: 沐浴北辰之光
  en: In the light of the Pole Star
- name: 沐辰
  zh: 沐浴星光
  en: Bathed in starlight
- name: 沐风
  zh: 如沐春风般可亲
  en: Pleasant as a spring breeze
- name: 沐阳
  zh: 沐浴阳光
  en: Bathed in sunlight
- name: 沐泽
  zh: 蒙受恩泽
  en: Showered with blessings
- name: 牧野
  zh: 在原野上自由成长
  en: Growing up free in open country
- name: 牧之
  zh: 从容引领
  en: Leading with a light hand
- name: 楠森
  zh: 良木成林
  en: A forest of fine timber
- name: 宁远
  zh: 宁静致远，淡泊明志
  en: Going far with a quiet mind
- name: 培风
  zh: 凭借长风高飞
  en: Riding the gathered wind
- name: 培新
  zh: 培养新知
  en: Cultivating new knowledge
- name: 培源
  zh: 培植根本
  en: Tending the source
- name: 鹏程
  zh: 前程远大
  en: A roc’s journey lies ahead
- name: 鹏起
  zh: 如大鹏乘风而起
  en: A roc rising on the wind
- name: 鹏宇
  zh: 大鹏翱翔天宇
  en: A roc in the open sky
- name: 其祥
  zh: 吉祥绵长
  en: Lasting good fortune
- name: 启航
  zh: 扬帆起航
  en: Setting sail
- name: 启明
  zh: 黎明前最亮的星
  en: The morning star
- name: 启睿
  zh: 启迪智慧，明达事理
  en: Awakening wisdom
- name: 启轩
  zh: 开启广阔天地
  en: Opening a window on the world
- name: 启源
  zh: 开创源头
  en: Opening a new spring
- name: 祺瑞
  zh: 吉祥如意
  en: Luck upon luck
- name: 齐光
  zh: 与日月同辉
  en: Bright as sun and moon
- name: 千里
  zh: 极目千里，志向高远
  en: Looking a thousand miles ahead
- name: 千山
  zh: 胸有丘壑，处变不惊
  en: A thousand hills, calmly surveyed
- name: 千树
  zh: 繁盛而灿烂
  en: A thousand trees alight
- name: 谦和
  zh: 谦逊平和
  en: Modest and mild
- name: 谦益
  zh: 谦虚使人受益
  en: Gaining through modesty
- name: 钦文
  zh: 敬重学问
  en: Respecting learning
- name: 庆安
  zh: 喜庆平安
  en: Joyful and safe
- name: 庆丰
  zh: 喜庆丰收
  en: Rejoicing in a rich harvest
- name: 庆霖
  zh: 喜逢甘霖
  en: Rejoicing in timely rain
- name: 清川
  zh: 心境如清流般恬淡
  en: Calm as a clear river
- name: 清源
  zh: 源头清澈，常学常新
  en: Clear from the source
- name: 青山
  zh: 沉稳而长青
  en: Steady as green hills
- name: 任远
  zh: 能担长远之任
  en: Able to carry a duty far
- name: 日新
  zh: 每天都有进步
  en: Better every day
- name: 荣轩
  zh: 荣显而有气度
  en: Honoured and dignified
- name: 荣泽
  zh: 草木繁荣，雨露润泽
  en: Flourishing and well watered
- name: 如川
  zh: 如江河奔来，源源不绝
  en: Abundant as a rising river
- name: 如山
  zh: 福泽厚重如山
  en: Enduring as a mountain
- name: 如松
  zh: 如松树般坚毅
  en: Steadfast as a pine
- name: 瑞丰
  zh: 瑞雪兆丰年
  en: A sign of good harvests
- name: 瑞霖
  zh: 吉祥的甘霖
  en: Auspicious rain
- name: 瑞麟
  zh: 带来祥瑞的麒麟
  en: A qilin that brings good luck
- name: 瑞轩
  zh: 吉祥而轩昂
  en: Fortunate and dignified
- name: 瑞泽
  zh: 祥瑞与恩泽
  en: Good fortune and grace
- name: 睿诚
  zh: 睿智而真诚
  en: Astute and sincere
- name: 睿阳
  zh: 聪慧而阳光
  en: Clever and sunny
- name: 睿渊
  zh: 智慧深远
  en: Profound in wisdom
- name: 睿泽
  zh: 睿智而仁厚
  en: Wise and kind
- name: 睿哲
  zh: 圣明而有智慧
  en: Deeply discerning
- name: 锐泽
  zh: 锐意进取而不失仁厚
  en: Keen but kind
- name: 润东
  zh: 如东风化雨
  en: Rain on the east wind
- name: 润声
  zh: 默默滋养他人
  en: Nourishing others quietly
- name: 润泽
  zh: 温润而惠人
  en: Gentle and giving
- name: 若谷
  zh: 虚怀若谷
  en: Open-minded as a valley
- name: 若愚
  zh: 大智若愚
  en: Too wise to show it
- name: 森宇
  zh: 生机盎然，气度开阔
  en: Vigorous and expansive
- name: 山晖
  zh: 山间明媚的春光
  en: Spring light on the hills
- name: 尚谦
  zh: 崇尚谦逊
  en: Valuing humility
- name: 绍钧
  zh: 继承家业，堪当重任
  en: A worthy successor
- name: 绍文
  zh: 承续文脉
  en: Continuing a line of learning
- name: 声远
  zh: 品格高洁，声名自远
  en: A good name that travels by itself
- name: 晟睿
  zh: 兴盛而睿智
  en: Thriving and wise
- name: 世安
  zh: 一世平安
  en: Safe for a lifetime
- name: 世豪
  zh: 当世的豪杰
  en: A hero of the age
- name: 世杰
  zh: 当世的俊杰
  en: A great talent of his time
- name: 世霖
  zh: 惠及世人的甘霖
  en: Timely rain for the world
- name: 时远
  zh: 芬芳随时光远播
  en: Carried far by time
- name: 书翰
  zh: 文墨出众
  en: Skilled with the pen
- name: 书航
  zh: 在书海中远航
  en: Voyaging through books
- name: 书豪
  zh: 有书卷气，也有豪情
  en: Bookish and bold
- name: 书恒
  zh: 读书有恒
  en: A lifelong reader
- name: 思成
  zh: 所思皆有所成
  en: Hopes brought to fulfilment
- name: 思诚
  zh: 一心追求真诚
  en: Striving to be sincere
- name: 思衡
  zh: 思虑周全公允
  en: Weighing things fairly
- name: 思敬
  zh: 做事认真恭敬
  en: Attentive in every task
- name: 思明
  zh: 观察细致明白
  en: Seeking to see clearly
- name: 思贤
  zh: 仰慕贤德
  en: Drawn to goodness
- name: 思源
  zh: 饮水思源
  en: Remembering the source
- name: 思远
  zh: 思虑深远
  en: Thinking far ahead
- name: 思哲
  zh: 善思而明哲
  en: A philosophical mind
- name: 松柏
  zh: 经得起严寒考验
  en: Pine and cypress, green through winter
- name: 松茂
  zh: 如青松般茂盛
  en: Thriving like a pine
- name: 松涛
  zh: 风过松林的涛声
  en: Wind roaring in the pines
- name: 松岩
  zh: 岩上青松
  en: A pine on the rock
- name: 泰然
  zh: 从容镇定
  en: Calm and composed
- name: 腾飞
  zh: 腾空高飞
  en: Taking off
- name: 腾跃
  zh: 奋力跃起
  en: Springing upward
- name: 天成
  zh: 浑然天成
  en: Naturally accomplished
- name: 天诚
  zh: 天性真诚
  en: Sincere by nature
- name: 天阔
  zh: 海阔天空
  en: Wide as the open sky
- name: 天朗
  zh: 天朗气清
  en: Bright as a clear sky
- name: 天骐
  zh: 天生的骏马
  en: A born thoroughbred
- name: 天睿
  zh: 天资聪慧
  en: Gifted with insight
- name: 天翊
  zh: 展翅飞向天空
  en: Winging into the sky
- name: 天佑
  zh: 上天护佑
  en: Protected by Heaven
- name: 天远
  zh: 天高地远，心胸开阔
  en: Wide as the far sky
- name: 听松
  zh: 静听松涛，志趣高雅
  en: Listening to the pines
- name: 廷睿
  zh: 端正而睿智
  en: Upright and perceptive
- name: 廷轩
  zh: 端正而轩昂
  en: Upright and stately
- name: 图南
  zh: 志向远大，如鹏南飞
  en: Bound south, like the great roc
- name: 万里
  zh: 前程万里
  en: A future ten thousand miles long
- name: 为光
  zh: 成为一道光
  en: To be a light
- name: 伟宸
  zh: 志向宏伟高远
  en: Grand and lofty
- name: 伟诚
  zh: 大气而真诚
  en: Great-hearted and sincere
- name: 炜杰
  zh: 光彩出众
  en: Brilliantly gifted
- name: 维翰
  zh: 国之栋梁
  en: A mainstay of the land
- name: 维新
  zh: 承继传统，不断更新
  en: Ever renewing
- name: 维扬
  zh: 奋发昂扬
  en: Rising with spirit
- name: 维岳
  zh: 如高山般稳重
  en: Solid as a great peak
- name: 维则
  zh: 做人有准则
  en: Guided by principle
- name: 维桢
  zh: 栋梁之才
  en: A pillar others rely on
- name: 文彬
  zh: 文雅而质朴
  en: Refined yet down to earth
- name: 文博
  zh: 文化深厚，见识广博
  en: Cultured and knowledgeable
- name: 文瀚
  zh: 文思浩瀚
  en: An ocean of letters
- name: 文昊
  zh: 文思如天空般广阔
  en: A wide-ranging literary mind
- name: 文楷
  zh: 文章与人品皆为楷模
  en: A model in writing and in life
- name: 文韬
  zh: 有文才，有谋略
  en: Scholarly and resourceful
- name: 文信
  zh: 有学识，守信用
  en: Learned and trustworthy
- name: 文轩
  zh: 文采出众，气度不凡
  en: Cultured and distinguished
- name: 文渊
  zh: 学问渊深
  en: Deep in scholarship
- name: 温良
  zh: 温和善良
  en: Warm and good-natured
- name: 宪明
  zh: 明理守正
  en: Clear about what is right
- name: 宪哲
  zh: 以贤哲为榜样
  en: Taking the wise as a model
- name: 显扬
  zh: 声名显扬
  en: Widely known and honoured
- name: 显哲
  zh: 才智出众
  en: Distinguished for wisdom
- name: 向荣
  zh: 欣欣向荣，蒸蒸日上
  en: Growing and flourishing
- name: 向阳
  zh: 永远朝着阳光
  en: Always facing the sun
- name: 祥麟
  zh: 带来吉祥的麒麟
  en: A qilin that brings good fortune
- name: 祥泰
  zh: 祥和而安泰
  en: Blessed and at ease
- name: 祥宇
  zh: 吉祥而有气度
  en: Fortunate and broad-minded
- name: 孝谦
  zh: 孝顺而谦和
  en: Devoted to family, and modest
- name: 孝文
  zh: 孝顺而有文采
  en: Devoted to family, and cultured
- name: 晓光
  zh: 破晓的光芒
  en: The light of dawn
- name: 骁然
  zh: 勇健从容
  en: Valiant and at ease
- name: 信成
  zh: 以诚信成事
  en: Succeeding by keeping faith
- name: 信然
  zh: 诚信可靠
  en: True and reliable
- name: 信之
  zh: 为朋友所信赖
  en: Trusted by friends
- name: 兴邦
  zh: 使家国兴盛
  en: Making the country thrive
- name: 兴泽
  zh: 家业兴旺，惠及他人
  en: Thriving, to the good of others
- name: 兴哲
  zh: 以智慧兴业
  en: Prospering through wisdom
- name: 星航
  zh: 向着星辰远航
  en: Sailing for the stars
- name: 星野
  zh: 星空下的原野
  en: Open country under the stars
- name: 星宇
  zh: 繁星满天
  en: A sky full of stars
- name: 星泽
  zh: 星光润泽
  en: Soft starlight
- name: 行之
  zh: 学以致用
  en: Putting learning into practice
- name: 修安
  zh: 修养自己，安定他人
  en: Self-cultivation that brings peace
- name: 修杰
  zh: 修身而成俊杰
  en: Excellence through self-discipline
- name: 修齐
  zh: 修身齐家
  en: Bettering himself and his home
- name: 修文
  zh: 修养文德
  en: Cultivating the arts of peace
- name: 修远
  zh: 不畏路远，不断求索
  en: Seeking along a long road
- name: 徐行
  zh: 风雨之中从容前行
  en: Walking calmly through the rain
- name: 旭东
  zh: 旭日东升
  en: The sun rising in the east
- name: 旭尧
  zh: 如朝阳般高远
  en: High and bright as the new sun
- name: 学诚
  zh: 以诚心求学
  en: Sincere in learning
- name: 学谦
  zh: 好学而谦逊
  en: Studious and modest
- name: 学勤
  zh: 勤奋向学
  en: Diligent in study
- name: 彦博
  zh: 才德兼备，学识广博
  en: Accomplished and learned
- name: 彦钧
  zh: 有分量的贤才
  en: A talent that carries weight
- name: 彦霖
  zh: 贤才如甘霖
  en: A talent as welcome as rain
- name: 彦廷
  zh: 堪当重任的才士
  en: A scholar fit for high office
- name: 彦哲
  zh: 贤能而明智
  en: Able and judicious
- name: 砚青
  zh: 砚边少年，青春好学
  en: A young scholar at his inkstone
- name: 言信
  zh: 说到做到
  en: True to one’s word
- name: 仰之
  zh: 心怀敬仰，见贤思齐
  en: Looking up to what is great
- name: 曜文
  zh: 文采闪耀
  en: Dazzling in letters
- name: 烨霖
  zh: 热情而仁厚
  en: Ardent and kind
- name: 一帆
  zh: 扬帆向前，一路顺遂
  en: One sail, with a fair wind
- name: 一鹤
  zh: 卓然不群
  en: A single crane, soaring
- name: 一鸣
  zh: 一鸣惊人
  en: One song that makes all listen
- name: 义诚
  zh: 重义守诚
  en: Just and sincere
- name: 义轩
  zh: 重情义，有气度
  en: Loyal, with a noble bearing
- name: 以成
  zh: 有始有终
  en: Seeing things through
- name: 以礼
  zh: 以礼待人
  en: Treating all with courtesy
- name: 奕辰
  zh: 如星辰般神采奕奕
  en: Radiant as the stars
- name: 奕帆
  zh: 意气风发，扬帆起航
  en: Setting sail in high spirits
- name: 奕恒
  zh: 光彩长久
  en: Lasting brilliance
- name: 奕铭
  zh: 光彩令人铭记
  en: Memorably brilliant
- name: 奕泽
  zh: 神采焕发而仁厚
  en: Spirited and generous
- name: 屹川
  zh: 如山屹立，如川奔流
  en: Firm as a hill, free as a river
- name: 屹然
  zh: 稳固不可动摇
  en: Firm and immovable
- name: 毅帆
  zh: 坚定地扬帆前行
  en: Sailing on with resolve
- name: 毅恒
  zh: 有毅力，有恒心
  en: Determined and persistent
- name: 毅然
  zh: 坚定果断
  en: Firm and decisive
- name: 熠辰
  zh: 闪耀的星辰
  en: A glittering star
- name: 逸凡
  zh: 超逸不凡
  en: Out of the ordinary
- name: 逸飞
  zh: 自在高飞
  en: Flying free
- name: 逸群
  zh: 才能超群
  en: Standing out from the crowd
- name: 逸轩
  zh: 飘逸而轩昂
  en: Easy and self-assured
- name: 逸舟
  zh: 一叶扁舟，自在远行
  en: A boat drifting freely
- name: 应麟
  zh: 应祥瑞而生
  en: Born with a happy omen
- name: 永昌
  zh: 长久昌盛
  en: Flourishing for ever
- name: 永康
  zh: 永远健康
  en: Healthy all his life
- name: 永泽
  zh: 恩泽绵长
  en: Kindness without end
- name: 佑安
  zh: 护佑平安
  en: Kept safe
- name: 佑霖
  zh: 得甘霖之佑
  en: Blessed with timely rain
- name: 又明
  zh: 总能迎来转机
  en: Light that comes again
- name: 友仁
  zh: 亲近仁德之人
  en: A friend to the kind
- name: 宥辰
  zh: 宽厚而明亮
  en: Forgiving and bright
- name: 宇辰
  zh: 天宇中的星辰
  en: A star in the wide sky
- name: 宇帆
  zh: 扬帆驶向广阔天地
  en: Sailing into a wide world
- name: 宇航
  zh: 远航于天宇
  en: Voyaging through the heavens
- name: 宇恒
  zh: 如天宇般恒久
  en: Enduring as the heavens
- name: 宇轩
  zh: 气宇轩昂，神采不凡
  en: Impressive in bearing
- name: 宇泽
  zh: 恩泽遍及四方
  en: Kindness as wide as the sky
- name: 宇哲
  zh: 眼界开阔而有智慧
  en: Wide in outlook, and wise
- name: 昱辰
  zh: 日光与星辰
  en: Sunlight and stars
- name: 昱成
  zh: 前途光明，事业有成
  en: Bright and successful
- name: 煜城
  zh: 光耀一方
  en: Lighting up a city
- name: 煜祺
  zh: 光明而吉祥
  en: Bright and lucky
- name: 玉成
  zh: 如玉经雕琢而成器
  en: Shaped to perfection, like jade
- name: 玉树
  zh: 如玉树般挺秀
  en: A tree of jade
- name: 玉章
  zh: 文质兼美
  en: Fine in both manner and substance
- name: 雨泽
  zh: 雨水的恩泽
  en: The blessing of rain
- name: 元博
  zh: 根基深厚，学识广博
  en: Well grounded and widely read
- name: 元恺
  zh: 善良而和乐
  en: Good and genial
- name: 远航
  zh: 驶向远方
  en: Bound on a long voyage
- name: 远山
  zh: 沉静而高远
  en: Calm as distant hills
- name: 远哲
  zh: 深远的智慧
  en: Far-reaching wisdom
- name: 岳霖
  zh: 高山与甘霖
  en: Mountain and rain
- name: 云川
  zh: 云淡风轻，悠然自得
  en: Light clouds over a stream
- name: 云帆
  zh: 高挂云帆，乘风破浪
  en: A sail as high as the clouds
- name: 云飞
  zh: 如云高飞
  en: Flying with the clouds
- name: 云峰
  zh: 高耸入云的山峰
  en: A peak among the clouds
- name: 云海
  zh: 气象壮阔
  en: A sea of clouds
- name: 云汉
  zh: 胸怀如银河般浩瀚
  en: Vast as the Milky Way
- name: 云鹤
  zh: 如鹤凌云，昂扬向上
  en: A crane above the clouds
- name: 云开
  zh: 云开见日
  en: The clouds parting
- name: 云起
  zh: 旷达从容，总见转机
  en: Rising clouds, a new start at every end
- name: 云生
  zh: 生于白云深处，志趣高远
  en: Born where the clouds form
- name: 云涛
  zh: 云海波涛，气势雄浑
  en: Billowing clouds
- name: 云霄
  zh: 志在云霄
  en: Aiming for the sky
- name: 云泽
  zh: 云行雨施，润泽万物
  en: Clouds that bring rain to all
- name: 云章
  zh: 文采如星河灿烂
  en: Writing as brilliant as the stars
- name: 允成
  zh: 以诚信成就事业
  en: Succeeding through good faith
- name: 允文
  zh: 确有文德
  en: Truly cultured
- name: 允中
  zh: 诚信而不偏不倚
  en: True to the middle way
- name: 泽恩
  zh: 广施恩惠
  en: Free with his kindness
- name: 泽楷
  zh: 仁厚而堪为表率
  en: Generous and exemplary
- name: 泽霖
  zh: 如甘霖般惠人
  en: Welcome as rain
- name: 泽楠
  zh: 润泽的良木
  en: Well-watered timber
- name: 泽谦
  zh: 仁厚谦和
  en: Kind and unassuming
- name: 泽宇
  zh: 泽被天下
  en: A blessing to the world
- name: 泽远
  zh: 恩泽长远
  en: Kindness that lasts
- name: 展博
  zh: 施展广博的才学
  en: Putting wide learning to use
- name: 展成
  zh: 施展才干，终有所成
  en: Talent carried through to success
- name: 展鹏
  zh: 大鹏展翅
  en: A roc spreading its wings
- name: 昭明
  zh: 光明而通达
  en: Bright and discerning
- name: 朝晖
  zh: 朝阳的光辉
  en: The light of the morning sun
- name: 朝阳
  zh: 如初升的太阳
  en: The morning sun
- name: 哲瀚
  zh: 智慧浩瀚
  en: Boundless wisdom
- name: 哲铭
  zh: 明智而不忘本
  en: Wise and mindful
- name: 哲维
  zh: 以智慧为根本
  en: Grounded in wisdom
- name: 振飞
  zh: 振翅高飞
  en: Taking wing
- name: 振麟
  zh: 仁厚如麒麟
  en: Noble and kind as the qilin
- name: 振声
  zh: 声名清越远扬
  en: A voice that rings out
- name: 振轩
  zh: 奋发而轩昂
  en: Energetic and proud
- name: 振宇
  zh: 振奋有为，名扬天下
  en: Stirring the world
- name: 峥嵘
  zh: 才气不凡
  en: Towering in talent
- name: 正帆
  zh: 方向端正，顺风而行
  en: Sailing a true course
- name: 正霖
  zh: 正直而惠人
  en: Just and generous
- name: 正清
  zh: 正直清白
  en: Honest and clean-handed
- name: 正心
  zh: 心思端正
  en: An upright heart
- name: 正阳
  zh: 正直而阳光
  en: Upright and sunny
- name: 正则
  zh: 公正而有法度
  en: Fair and principled
- name: 铮然
  zh: 刚正不阿
  en: Ringing true
- name: 之翰
  zh: 可倚重的骨干
  en: A dependable mainstay
- name: 之彦
  zh: 才德出众
  en: Outstanding in talent and character
- name: 志诚
  zh: 心志真诚
  en: Sincere in purpose
- name: 志航
  zh: 朝着志向远航
  en: Sailing towards his goal
- name: 志恒
  zh: 志向坚定不移
  en: Constant in purpose
- name: 志鸿
  zh: 有鸿鹄之志
  en: Ambitious as the wild goose
- name: 志远
  zh: 志存高远
  en: Aiming far
- name: 智宸
  zh: 智慧高远
  en: Of lofty intelligence
- name: 智勇
  zh: 智勇双全
  en: Both wise and brave
- name: 智远
  zh: 智虑深远
  en: Wise for the long term
- name: 知仁
  zh: 明智而仁爱
  en: Wise and humane
- name: 知勇
  zh: 有智慧，有勇气
  en: Wise and unafraid
- name: 知远
  zh: 见识深远
  en: Seeing far ahead
- name: 致和
  zh: 达到平衡和谐
  en: Reaching harmony
- name: 致远
  zh: 踏实前行，抵达远方
  en: Going the distance
- name: 忠翰
  zh: 忠诚而有文才
  en: Loyal and well read
- name: 忠毅
  zh: 忠诚而坚毅
  en: Loyal and resolute
- name: 倬云
  zh: 高远而显明
  en: Lofty and luminous
- name: 卓恒
  zh: 卓越源于坚持
  en: Excellence through persistence
- name: 卓然
  zh: 卓然出众
  en: Standing above the rest
- name: 卓远
  zh: 卓越而有远见
  en: Eminent and far-seeing
- name: 子安
  zh: 谦恭而安详
  en: Courteous and at ease
- name: 子昂
  zh: 昂扬自信
  en: Holding his head high
- name: 子航
  zh: 把握自己的航向
  en: Steering his own course
- name: 子豪
  zh: 豪爽大气
  en: Big-hearted and bold
- name: 子和
  zh: 平和包容
  en: Peaceable and tolerant
- name: 子恒
  zh: 有恒心的人
  en: One who perseveres
- name: 子墨
  zh: 有文墨的读书人
  en: A scholar at home with ink
- name: 子谦
  zh: 谦谦君子
  en: A modest gentleman
- name: 子骞
  zh: 志在高飞
  en: Born to fly high
- name: 子睿
  zh: 睿智的孩子
  en: A perceptive child
- name: 子轩
  zh: 气度不凡的君子
  en: A gentleman of fine bearing
- name: 子翼
  zh: 得到庇护，也能展翅
  en: Sheltered until ready to fly
- name: 梓航
  zh: 良木为舟，扬帆远航
  en: A well-built boat on a long voyage
- name: 梓豪
  zh: 茁壮而豪迈
  en: Sturdy and bold
- name: 梓铭
  zh: 不忘故土
  en: Remembering his home soil
- name: 梓睿
  zh: 成材而睿智
  en: Able and wise
- name: 梓轩
  zh: 栋梁之材，气度轩昂
  en: Fine timber, standing tall
- name: 自远
  zh: 凭自己走得长远
  en: Going far on one’s own merit
- name: 宗翰
  zh: 家族中有文才的人
  en: The family’s gifted writer
- name: 宗霖
  zh: 如甘霖般泽被家族
  en: Welcome rain for the whole clan
- name: 宗彦
  zh: 家族里的俊才
  en: The pride of the family’s young men
- name: 宗耀
  zh: 为家族增光
  en: Bringing honour to the clan
- name: 祖恩
  zh: 感念先人的恩德
  en: Grateful to those who came before
- name: 祖铭
  zh: 铭记先人的教诲
  en: Mindful of the ancestors’ teaching
- name: 祖望
  zh: 承载先人的期望
  en: Bearing the ancestors’ hopes
