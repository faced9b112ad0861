# Names given to both girls and boys, by length and then pinyin.

- name: 安
  zh: 平安从容
  en: Safe and at peace
- name: 傲
  zh: 有傲雪的风骨
  en: Unbowed by frost and snow
- name: 灿
  zh: 灿烂夺目
  en: Brilliant
- name: 璨
  zh: 璀璨如珠玉
  en: Glittering like a gem
- name: 畅
  zh: 心情舒畅
  en: Carefree at heart
- name: 澈
  zh: 清澈见底
  en: Clear to the very bottom
- name: 宸
  zh: 北极星所在之处
  en: The seat of the Pole Star
- name: 晨
  zh: 朝气蓬勃的清晨
  en: Morning
- name: 琛
  zh: 珍贵的宝物
  en: A rare gem
- name: 辰
  zh: 星辰，也指美好的时光
  en: A star, and a happy hour
- name: 澄
  zh: 澄澈明净
  en: Limpid
- name: 初
  zh: 不忘初心
  en: True to one’s first hopes
- name: 楚
  zh: 清楚明丽，出类拔萃
  en: Clear-cut and outstanding
- name: 淳
  zh: 淳朴厚道
  en: Simple and honest
- name: 琮
  zh: 礼敬大地的玉器
  en: The ritual jade that honours the earth
- name: 迪
  zh: 启迪智慧
  en: Enlightening
- name: 峨
  zh: 如高山般巍峨
  en: Lofty as a mountain
- name: 恩
  zh: 懂得感恩
  en: Kindness and gratitude
- name: 凡
  zh: 平凡而自在
  en: Content with simple things
- name: 帆
  zh: 一帆风顺
  en: A sail in a fair wind
- name: 斐
  zh: 富有文采
  en: Gifted with words
- name: 枫
  zh: 经霜愈红的枫树
  en: A maple in autumn colour
- name: 歌
  zh: 生活如歌
  en: A song
- name: 晗
  zh: 天色将明
  en: The sky just before dawn
- name: 涵
  zh: 有涵养，能包容
  en: Deep and accepting
- name: 禾
  zh: 禾苗茁壮，衣食丰足
  en: Young grain, a promise of plenty
- name: 珩
  zh: 佩玉上端的横玉
  en: The top jade of a pendant
- name: 泓
  zh: 水深而清
  en: Deep, clear water
- name: 桦
  zh: 挺拔的白桦
  en: A tall birch
- name: 焕
  zh: 焕然生光
  en: Shining anew
- name: 嘉
  zh: 美好，值得赞许
  en: Fine and praiseworthy
- name: 捷
  zh: 敏捷，常传捷报
  en: Swift and successful
- name: 瑾
  zh: 美玉，比喻美德
  en: Fine jade, an emblem of virtue
- name: 锦
  zh: 前程似锦
  en: Splendid as brocade
- name: 景
  zh: 前景光明
  en: A bright prospect
- name: 璟
  zh: 玉的光彩
  en: The brilliance of jade
- name: 靖
  zh: 安定平和
  en: Settled and peaceful
- name: 均
  zh: 公平匀和
  en: Even-handed
- name: 可
  zh: 可亲可爱
  en: Likeable
- name: 柯
  zh: 舒展的枝条
  en: A spreading bough
- name: 珂
  zh: 洁白似玉的美石
  en: A white, jade-like stone
- name: 澜
  zh: 壮阔的波澜
  en: Sweeping waves
- name: 乐
  zh: 快乐常在
  en: Joyful
- name: 黎
  zh: 黎明将至
  en: Daybreak
- name: 林
  zh: 如树林般茂盛
  en: Flourishing like a wood
- name: 霖
  zh: 久旱后的甘霖
  en: Welcome rain
- name: 凌
  zh: 志向高远，不畏险阻
  en: Rising above every obstacle
- name: 岭
  zh: 高远的山岭
  en: A far mountain ridge
- name: 翎
  zh: 美丽的翎羽
  en: A bright plume
- name: 峦
  zh: 连绵的青山
  en: A range of green hills
- name: 洛
  zh: 洛水，古雅而灵秀
  en: The Luo, a river of poetry
- name: 淼
  zh: 水面辽阔
  en: A wide expanse of water
- name: 旻
  zh: 高远的秋日天空
  en: The high autumn sky
- name: 明
  zh: 光明而聪慧
  en: Bright in every sense
- name: 茗
  zh: 清香的新茶
  en: Fragrant young tea
- name: 墨
  zh: 富有文墨
  en: Ink, the mark of a scholar
- name: 沐
  zh: 如沐春风
  en: Bathed in a spring breeze
- name: 南
  zh: 温暖向阳的南方
  en: The warm south
- name: 楠
  zh: 珍贵坚实的楠木
  en: Nanmu, a strong and precious timber
- name: 念
  zh: 心有所念，情深意长
  en: Held in loving thought
- name: 宁
  zh: 安宁平和
  en: Tranquil
- name: 诺
  zh: 一诺千金
  en: A promise kept
- name: 鸥
  zh: 如海鸥般自由
  en: Free as a gull
- name: 培
  zh: 用心培育，根基深厚
  en: Carefully nurtured
- name: 沛
  zh: 精力充沛
  en: Brimming with energy
- name: 璞
  zh: 未经雕琢的美玉
  en: Uncarved jade
- name: 琦
  zh: 美好而不凡
  en: Fine and uncommon
- name: 祺
  zh: 吉祥安泰
  en: Fortunate and serene
- name: 乔
  zh: 如乔木般高大
  en: A tall tree
- name: 峤
  zh: 尖而高的山
  en: A tall, slender peak
- name: 清
  zh: 清澈纯净
  en: Clear and pure
- name: 青
  zh: 青春常在
  en: Green and youthful
- name: 秋
  zh: 如秋日般明净
  en: Clear as autumn
- name: 泉
  zh: 清泉涌流
  en: A welling spring
- name: 冉
  zh: 冉冉上升
  en: Rising gently
- name: 然
  zh: 自然本真
  en: Natural and true
- name: 容
  zh: 宽容大度
  en: Tolerant and composed
- name: 榕
  zh: 根深叶茂的榕树
  en: A deep-rooted banyan
- name: 融
  zh: 和乐融洽
  en: Warm and harmonious
- name: 瑞
  zh: 吉祥的征兆
  en: A good omen
- name: 睿
  zh: 睿智通达
  en: Wise and perceptive
- name: 润
  zh: 温润宽和
  en: Mellow and kind
- name: 杉
  zh: 笔直的杉树
  en: A straight fir
- name: 尚
  zh: 志趣高尚
  en: Noble in aim
- name: 韶
  zh: 美好的年华
  en: Life at its finest
- name: 笙
  zh: 和谐悦耳的笙乐
  en: The harmony of reed pipes
- name: 书
  zh: 知书达理
  en: Well read
- name: 舒
  zh: 舒展从容
  en: Relaxed and at ease
- name: 思
  zh: 善于思考
  en: Thoughtful
- name: 颂
  zh: 值得歌颂
  en: A song of praise
- name: 桐
  zh: 引来凤凰的梧桐
  en: The tree where the phoenix lands
- name: 唯
  zh: 独一无二
  en: The one and only
- name: 玮
  zh: 珍奇的美玉
  en: Rare and precious jade
- name: 维
  zh: 维系守护
  en: One who holds things together
- name: 蔚
  zh: 茂盛而有文采
  en: Luxuriant and cultured
- name: 希
  zh: 满怀希望
  en: Hope
- name: 曦
  zh: 清晨的阳光
  en: Morning sunlight
- name: 熙
  zh: 光明和乐
  en: Bright and happy
- name: 夏
  zh: 如盛夏般热情
  en: Warm as summer
- name: 羡
  zh: 美好，令人羡慕
  en: Admired by all
- name: 晓
  zh: 破晓，也指明白事理
  en: Dawn, and understanding
- name: 潇
  zh: 自在不拘
  en: Free and easy
- name: 新
  zh: 清新而常新
  en: Fresh and new
- name: 昕
  zh: 太阳将升的时刻
  en: The moment before sunrise
- name: 鑫
  zh: 兴旺富足
  en: Prosperous
- name: 星
  zh: 如星辰闪耀
  en: A shining star
- name: 栩
  zh: 生动而有活力
  en: Full of life
- name: 煦
  zh: 和煦温暖
  en: Gently warm
- name: 宣
  zh: 开朗通达
  en: Open and communicative
- name: 瑄
  zh: 祭天用的大玉璧
  en: A great ceremonial jade disc
- name: 洵
  zh: 诚实可信
  en: Truthful
- name: 晏
  zh: 天清日朗，安宁和乐
  en: A cloudless, peaceful day
- name: 琰
  zh: 有光泽的美玉
  en: Jade with a bright sheen
- name: 砚
  zh: 沉静好学
  en: An inkstone, the scholar’s companion
- name: 央
  zh: 居于中心，备受珍爱
  en: At the centre of everything
- name: 扬
  zh: 昂扬向上
  en: Rising in high spirits
- name: 洋
  zh: 胸怀如海洋
  en: The open ocean
- name: 漾
  zh: 水波轻轻荡漾
  en: Gently rippling
- name: 阳
  zh: 阳光开朗
  en: Sunny
- name: 垚
  zh: 山势高峻
  en: High ground
- name: 遥
  zh: 自在而高远
  en: Free to roam far
- name: 叶
  zh: 枝繁叶茂
  en: A green leaf on a thriving tree
- name: 晔
  zh: 光彩焕发
  en: Aglow with vitality
- name: 奕
  zh: 神采奕奕
  en: Glowing with energy
- name: 怿
  zh: 心中欢喜
  en: Glad at heart
- name: 意
  zh: 称心如意
  en: All as the heart wishes
- name: 懿
  zh: 德行美好
  en: Of admirable character
- name: 翊
  zh: 展翅欲飞，乐于辅助
  en: Ready to fly, ready to help
- name: 艺
  zh: 多才多艺
  en: Artistic
- name: 逸
  zh: 飘逸出众
  en: Free-spirited and exceptional
- name: 垠
  zh: 胸怀直到天边
  en: A heart that reaches the horizon
- name: 咏
  zh: 吟诗歌唱
  en: Singing verses
- name: 优
  zh: 优秀而从容
  en: Excellent, with ease to spare
- name: 佑
  zh: 得到护佑
  en: Protected and blessed
- name: 宥
  zh: 宽厚能容
  en: Generous and forgiving
- name: 悠
  zh: 悠然自在
  en: Unhurried and carefree
- name: 攸
  zh: 安然自得
  en: Settled and at ease
- name: 予
  zh: 乐于给予
  en: Glad to give
- name: 屿
  zh: 海上宁静的小岛
  en: A quiet island
- name: 昱
  zh: 日光明亮
  en: Bright sunlight
- name: 毓
  zh: 孕育灵秀
  en: Nurturing talent
- name: 瑜
  zh: 美玉的光彩，比喻优点
  en: The lustre of fine jade
- name: 羽
  zh: 轻盈，能够高飞
  en: A feather, light enough to fly
- name: 语
  zh: 善于表达
  en: Eloquent
- name: 钰
  zh: 珍宝
  en: A treasure
- name: 雨
  zh: 滋润万物的雨
  en: Nourishing rain
- name: 源
  zh: 源远流长
  en: A spring that flows far
- name: 越
  zh: 不断超越
  en: Going beyond
- name: 云
  zh: 如白云般自在
  en: Free as a cloud
- name: 允
  zh: 诚信公允
  en: Fair and true
- name: 昀
  zh: 温暖的日光
  en: Warm daylight
- name: 筠
  zh: 青翠有节的竹子
  en: Green bamboo
- name: 昭
  zh: 光明显著
  en: Bright and clear
- name: 真
  zh: 真诚率真
  en: Genuine
- name: 臻
  zh: 日臻完善
  en: Ever closer to perfection
- name: 舟
  zh: 乘舟远航
  en: A boat setting out
- name: 竹
  zh: 虚心而有节的竹子
  en: "Bamboo: modest and upright"
- name: 安歌
  zh: 从容而歌
  en: Singing serenely
- name: 安和
  zh: 安详平和
  en: Serene and mild
- name: 安禾
  zh: 平安而丰足
  en: Safe and well provided for
- name: 安澜
  zh: 水波平静，天下太平
  en: Calm waters, peaceful times
- name: 安宁
  zh: 平安宁静
  en: Safe and tranquil
- name: 安然
  zh: 平安自在
  en: Safe and untroubled
- name: 安之
  zh: 使人安心，随遇而安
  en: Bringing others peace
- name: 博思
  zh: 学识广博，勤于思考
  en: Widely read and thoughtful
- name: 灿然
  zh: 明亮灿烂
  en: Bright and beaming
- name: 长安
  zh: 长久平安
  en: Lasting peace
- name: 长乐
  zh: 长久快乐
  en: Lasting happiness
- name: 长青
  zh: 永葆生机
  en: Evergreen
- name: 晨希
  zh: 清晨的希望
  en: The hope of morning
- name: 晨曦
  zh: 清晨的阳光，充满希望
  en: First light, full of hope
- name: 晨熙
  zh: 清晨的和煦阳光
  en: Mild morning sun
- name: 晨星
  zh: 清晨的星星
  en: A star at dawn
- name: 成蹊
  zh: 以德行感召他人
  en: Drawing others by example
- name: 初晨
  zh: 如清晨第一缕阳光
  en: The first light of morning
- name: 初阳
  zh: 初升的阳光
  en: The first sunlight
- name: 传熙
  zh: 把光明传下去
  en: Passing the light on
- name: 春晖
  zh: 如春阳般温暖，懂得感恩
  en: Spring sunshine, and gratitude for it
- name: 岱青
  zh: 如泰山般青翠无边
  en: The endless green of Mount Tai
- name: 丹枫
  zh: 火红的枫树
  en: A crimson maple
- name: 德音
  zh: 言语有德，声誉美好
  en: Kind words and a good name
- name: 冬阳
  zh: 冬日的暖阳
  en: Warm sun in winter
- name: 恩佑
  zh: 蒙恩得佑
  en: Blessed and protected
- name: 繁星
  zh: 满天的星光
  en: Countless stars
- name: 斐然
  zh: 文采斐然
  en: Strikingly accomplished
- name: 飞扬
  zh: 神采飞扬
  en: In soaring spirits
- name: 飞羽
  zh: 轻盈高飞
  en: A feather in flight
- name: 凤鸣
  zh: 贤才得时，一鸣惊人
  en: The song of the phoenix
- name: 扶摇
  zh: 乘风直上
  en: Rising on the whirlwind
- name: 观澜
  zh: 眼界开阔，善察根本
  en: Watching the great waves
- name: 广宁
  zh: 心胸宽广而安宁
  en: Broad-minded and calm
- name: 海澄
  zh: 本性如海天般澄清
  en: Clear as the sea after a storm
- name: 涵清
  zh: 包容而清澈
  en: Deep and clear
- name: 和乐
  zh: 和睦而快乐
  en: Harmonious and happy
- name: 和煦
  zh: 温暖宜人
  en: Pleasantly warm
- name: 怀瑾
  zh: 怀有美玉般的品德
  en: Carrying virtue like jade
- name: 怀之
  zh: 心怀关爱
  en: Full of care
- name: 继安
  zh: 平安代代相继
  en: Peace from one generation to the next
- name: 嘉禾
  zh: 茁壮的禾苗，丰收的吉兆
  en: Fine grain, a sign of plenty
- name: 嘉乐
  zh: 美善而快乐
  en: Good and happy
- name: 嘉宁
  zh: 美好而安宁的生活
  en: A good and quiet life
- name: 嘉笙
  zh: 笙歌迎客，待人热诚
  en: Pipe music that welcomes good friends
- name: 嘉禧
  zh: 美好而有福
  en: Good and fortunate
- name: 嘉言
  zh: 美善的言语
  en: Good words
- name: 嘉一
  zh: 美好而专一
  en: Good and single-hearted
- name: 嘉懿
  zh: 美好的言行与品德
  en: Admirable in word and deed
- name: 建宁
  zh: 建立安宁的生活
  en: Building a tranquil home
- name: 瑾言
  zh: 言语如玉般珍贵
  en: Words as precious as jade
- name: 瑾瑜
  zh: 美玉，比喻美德与贤才
  en: Two jades, emblems of virtue and talent
- name: 锦年
  zh: 锦绣年华
  en: Splendid years
- name: 锦熙
  zh: 前程锦绣光明
  en: A splendid, shining future
- name: 景橙
  zh: 硕果累累的好时节
  en: The golden season of oranges
- name: 景初
  zh: 美好光景的开端
  en: The start of bright days
- name: 景和
  zh: 春和景明
  en: A mild, bright spring
- name: 景宁
  zh: 光景安宁
  en: Peaceful days
- name: 静安
  zh: 心静而安稳
  en: Still and at peace
- name: 静远
  zh: 宁静而致远
  en: Reaching far through stillness
- name: 君乐
  zh: 坦荡而快乐
  en: Honourable and glad
- name: 可言
  zh: 言而可信
  en: Worth listening to
- name: 乐安
  zh: 快乐平安
  en: Happy and safe
- name: 乐晨
  zh: 快乐的清晨
  en: A happy morning
- name: 乐熙
  zh: 欢乐和煦
  en: Glad and sunlit
- name: 乐言
  zh: 言谈愉快
  en: A cheerful talker
- name: 乐知
  zh: 以求知为乐
  en: Delighting in knowledge
- name: 立夏
  zh: 夏天的开始，万物生长
  en: The start of summer, when all things grow
- name: 林溪
  zh: 林间的小溪
  en: A woodland stream
- name: 令闻
  zh: 美好的名声
  en: Well spoken of
- name: 凌寒
  zh: 不畏严寒
  en: Undaunted by the cold
- name: 凌霄
  zh: 直上云霄
  en: Climbing to the sky
- name: 凌云
  zh: 壮志凌云
  en: Reaching the clouds
- name: 灵均
  zh: 灵秀而平和
  en: Gifted and well balanced
- name: 鹿鸣
  zh: 乐于分享，广结良友
  en: A deer calling its friends to share
- name: 敏行
  zh: 少说多做，行动敏捷
  en: Quick to act
- name: 敏学
  zh: 聪敏而好学
  en: Quick and fond of learning
- name: 敏之
  zh: 勤勉求知
  en: An eager seeker
- name: 明澈
  zh: 表里如一，光明澄澈
  en: Clear through and through
- name: 明融
  zh: 光明长久
  en: A light that lasts
- name: 沐白
  zh: 清白纯净
  en: Washed pure
- name: 沐恩
  zh: 沐浴恩泽
  en: Bathed in kindness
- name: 沐禾
  zh: 雨露滋润的禾苗
  en: Young grain in the rain
- name: 沐言
  zh: 言语如春风
  en: Words like a spring breeze
- name: 穆清
  zh: 和煦如清风
  en: Mild as a clear breeze
- name: 南乔
  zh: 如南方乔木般挺拔
  en: Upright as a tall southern tree
- name: 南秋
  zh: 秋高气爽，气度高远
  en: Lofty as southern hills in autumn
- name: 南星
  zh: 南天的星辰
  en: A star of the southern sky
- name: 楠溪
  zh: 楠木与清溪
  en: Nanmu trees by a brook
- name: 念安
  zh: 时时挂念平安
  en: Always wished well
- name: 念恩
  zh: 不忘恩情
  en: Remembering kindness
- name: 沛然
  zh: 充沛如及时雨
  en: Abundant as timely rain
- name: 璞真
  zh: 返璞归真
  en: Simple and true as uncut jade
- name: 千帆
  zh: 千帆竞发
  en: A thousand sails
- name: 晴川
  zh: 阳光下的江河，明朗开阔
  en: A river in sunlight
- name: 清和
  zh: 清明和暖
  en: Clear and mild
- name: 清泉
  zh: 心如山泉般清澈
  en: A clear mountain spring
- name: 清熙
  zh: 清朗而和乐
  en: Clear and glowing
- name: 清许
  zh: 心境清澈如许
  en: So very clear
- name: 清晏
  zh: 清平安宁
  en: Clear skies and calm days
- name: 清言
  zh: 言谈清雅
  en: Pure in speech
- name: 清越
  zh: 清亮悠扬，超凡脱俗
  en: Clear and carrying
- name: 轻舟
  zh: 轻快地越过难关
  en: A light boat that passes every obstacle
- name: 青帆
  zh: 青山之间扬帆而来
  en: A sail between green hills
- name: 青禾
  zh: 青青的禾苗
  en: Green seedlings
- name: 青岚
  zh: 青山间的雾气
  en: Mist on green hills
- name: 青阳
  zh: 春天的别称
  en: An old name for spring
- name: 秋实
  zh: 春华秋实
  en: The fruit of autumn
- name: 如琢
  zh: 不断打磨自己
  en: Polishing oneself like jade
- name: 瑞安
  zh: 吉祥平安
  en: Lucky and safe
- name: 瑞希
  zh: 吉祥与希望
  en: Good luck and hope
- name: 若安
  zh: 愿你安好
  en: May you be well
- name: 若初
  zh: 始终如初
  en: Always as at the first
- name: 若水
  zh: 上善若水
  en: Good as water, which benefits all
- name: 山月
  zh: 山间明月，清朗高远
  en: The moon over the mountains
- name: 时安
  zh: 时时平安
  en: Safe at every hour
- name: 时予
  zh: 时光的馈赠
  en: A gift of time
- name: 时雨
  zh: 如及时雨般惠人
  en: Rain that comes when needed
- name: 书涵
  zh: 书卷涵养
  en: Nurtured by books
- name: 书禾
  zh: 耕读传家
  en: Books and grain, the old way of a good home
- name: 书华
  zh: 饱读诗书，气质不凡
  en: The glow that comes of reading
- name: 书宁
  zh: 读书而心宁
  en: At peace with a book
- name: 书言
  zh: 言谈有书卷气
  en: Speaking like a reader
- name: 疏桐
  zh: 梧桐疏朗，清雅高洁
  en: An airy parasol tree
- name: 舒宁
  zh: 舒心安宁
  en: Easy and peaceful
- name: 舒然
  zh: 舒畅自在
  en: Comfortable in oneself
- name: 舒扬
  zh: 舒展飞扬
  en: Relaxed and spirited
- name: 思辰
  zh: 思接星辰
  en: Thoughts that reach the stars
- name: 思乐
  zh: 乐在求学
  en: Glad to learn
- name: 思宁
  zh: 心思宁静
  en: A quiet mind
- name: 思齐
  zh: 向贤者看齐
  en: Eager to match the best
- name: 思然
  zh: 才思飘逸
  en: Free and original in thought
- name: 思睿
  zh: 思维睿智
  en: A penetrating mind
- name: 思文
  zh: 崇尚文德
  en: Mindful of culture
- name: 思羽
  zh: 思想如羽翼飞翔
  en: Thoughts with wings
- name: 斯南
  zh: 依山傍水，安居乐业
  en: At home between stream and southern hills
- name: 松月
  zh: 松间明月，清幽高洁
  en: Moonlight among pines
- name: 颂安
  zh: 祝颂平安
  en: A wish for peace
- name: 颂恩
  zh: 歌颂恩情
  en: A song of thanks
- name: 岁安
  zh: 岁岁平安
  en: Safe year after year
- name: 陶然
  zh: 快乐陶醉
  en: Blissfully content
- name: 听澜
  zh: 静听波澜
  en: Listening to the waves
- name: 听雨
  zh: 静听雨声
  en: Listening to the rain
- name: 桐安
  zh: 如梧桐般挺拔安然
  en: Tall and calm as a parasol tree
- name: 望舒
  zh: 神话中为月亮驾车的神
  en: The charioteer of the moon
- name: 望云
  zh: 志在云天
  en: Gazing at the clouds
- name: 唯一
  zh: 独一无二的珍爱
  en: The only one of a kind
- name: 维清
  zh: 清明自守
  en: Keeping a clear heart
- name: 蔚然
  zh: 茂盛而有生气
  en: Flourishing
- name: 文熙
  zh: 文雅而光明
  en: Cultured and bright
- name: 文心
  zh: 有文采的心灵
  en: A literary heart
- name: 闻笛
  zh: 听见悠扬的笛声
  en: Hearing a distant flute
- name: 闻溪
  zh: 静听溪声
  en: Listening to a brook
- name: 希文
  zh: 向往文德
  en: Aspiring to culture
- name: 希言
  zh: 少言而自然
  en: Of few words, and natural
- name: 熙和
  zh: 光明和暖
  en: Bright and mild
- name: 熙明
  zh: 日积月累，学而渐明
  en: Growing brighter through learning
- name: 熙然
  zh: 和乐自在
  en: Happy and easy
- name: 夏木
  zh: 夏日绿树，生机盎然
  en: A tree in full summer leaf
- name: 夏阳
  zh: 夏日的阳光
  en: Summer sunshine
- name: 小满
  zh: 将满未满，恰到好处
  en: Nearly full, which is just enough
- name: 晓风
  zh: 清晨的微风
  en: A dawn breeze
- name: 晓宁
  zh: 清晨般宁静
  en: Quiet as daybreak
- name: 晓舟
  zh: 清晨启程的小舟
  en: A boat leaving at dawn
- name: 新知
  zh: 不断获得新的知识
  en: New knowledge
- name: 昕然
  zh: 如黎明般明朗
  en: Clear as the dawn
- name: 昕阳
  zh: 黎明的太阳
  en: The sun at daybreak
- name: 星辰
  zh: 如群星般闪耀
  en: Shining like the stars
- name: 星河
  zh: 璀璨辽阔的银河
  en: The river of stars
- name: 星澜
  zh: 星光下的波澜
  en: Waves under the stars
- name: 星桥
  zh: 灯火如星，连通四方
  en: A bridge of stars
- name: 星冉
  zh: 星星冉冉升起
  en: A star slowly rising
- name: 星然
  zh: 如星光般自然明亮
  en: Naturally bright as starlight
- name: 行云
  zh: 如行云般自在
  en: Free as a drifting cloud
- name: 学思
  zh: 学而能思
  en: Learning, and thinking it over
- name: 言蹊
  zh: 桃李不言，下自成蹊
  en: Quiet merit that draws a path to its door
- name: 一凡
  zh: 平凡之中见不凡
  en: Extraordinary in ordinary things
- name: 一宁
  zh: 一生安宁
  en: A lifetime of peace
- name: 一诺
  zh: 一诺千金，言出必行
  en: One promise, worth a thousand in gold
- name: 一然
  zh: 始终自然本真
  en: Always oneself
- name: 一心
  zh: 专心致志
  en: Wholehearted
- name: 一舟
  zh: 一叶轻舟，自在前行
  en: One light boat, going freely
- name: 亦安
  zh: 无论何处都能心安
  en: At peace anywhere
- name: 亦辰
  zh: 也如星辰般闪亮
  en: As bright as any star
- name: 亦乐
  zh: 常有喜乐
  en: Finding joy in company
- name: 亦奇
  zh: 无论晴雨，各有精彩
  en: Remarkable in any weather
- name: 亦然
  zh: 始终如是
  en: The same through everything
- name: 亦舟
  zh: 如舟行水上，自渡渡人
  en: A boat for oneself and others
- name: 以安
  zh: 使身边的人安心
  en: Putting others at ease
- name: 以晨
  zh: 以朝气迎接每一天
  en: Greeting each day afresh
- name: 以恒
  zh: 持之以恒，终有所成
  en: Succeeding by persistence
- name: 以宁
  zh: 以宁静之心处世
  en: Living with a quiet mind
- name: 以诺
  zh: 以诺言为重
  en: Setting store by promises
- name: 以文
  zh: 以文章结交良友
  en: Making friends through learning
- name: 依仁
  zh: 以仁爱为依归
  en: Leaning on kindness
- name: 咏沂
  zh: 春风里自在歌咏
  en: Singing by the river in spring
- name: 永宁
  zh: 长久安宁
  en: Lasting calm
- name: 永言
  zh: 言行有恒
  en: Constant in word and deed
- name: 佑宁
  zh: 护佑安宁
  en: Watched over in peace
- name: 又新
  zh: 不断自我更新
  en: Renewed again and again
- name: 宥宁
  zh: 宽厚安宁
  en: Forgiving and calm
- name: 悠然
  zh: 悠闲从容
  en: Leisurely and composed
- name: 悠扬
  zh: 如乐声般悠扬
  en: Lilting like a melody
- name: 悠远
  zh: 从容而长远
  en: Unhurried and far-reaching
- name: 与善
  zh: 与人为善
  en: Doing good with others
- name: 予安
  zh: 给人安宁
  en: Giving peace
- name: 予诺
  zh: 许下并信守诺言
  en: Giving one’s word
- name: 予希
  zh: 给人希望
  en: Giving hope
- name: 于飞
  zh: 如白鹭般翩然飞翔
  en: On the wing
- name: 于乔
  zh: 向高处成长
  en: Rising to the treetops
- name: 宇宁
  zh: 天下安宁
  en: Peace under the whole sky
- name: 羽辰
  zh: 飞向星辰
  en: Winging to the stars
- name: 雨辰
  zh: 如雨润物，如星照人
  en: Rain that nourishes, stars that guide
- name: 雨禾
  zh: 春雨中的禾苗
  en: Seedlings in spring rain
- name: 雨霖
  zh: 及时的甘雨
  en: Sweet, timely rain
- name: 雨润
  zh: 如春雨般滋润
  en: Gentle as spring rain
- name: 元嘉
  zh: 美好的开端
  en: A fine beginning
- name: 月恒
  zh: 如新月渐盈，日益圆满
  en: Growing fuller, like the moon
- name: 月明
  zh: 云开月明
  en: The moon when the clouds part
- name: 云熙
  zh: 云开日暖
  en: Sun breaking through cloud
- name: 云舟
  zh: 云间的小舟
  en: A boat among the clouds
- name: 允和
  zh: 诚信平和
  en: Trustworthy and mild
- name: 允诺
  zh: 信守承诺
  en: Faithful to a promise
- name: 允熙
  zh: 诚信而和乐
  en: Honest and happy
- name: 允昭
  zh: 诚信而光明
  en: True and bright
- name: 昭华
  zh: 明媚的年华
  en: The bright years of youth
- name: 昭宁
  zh: 光明安宁
  en: Bright and peaceful
- name: 知恩
  zh: 懂得恩情
  en: Knowing gratitude
- name: 知乐
  zh: 有智慧，懂快乐
  en: Wise enough to be happy
- name: 知秋
  zh: 一叶知秋，见微知著
  en: Knowing autumn from one leaf
- name: 知时
  zh: 懂得把握时机
  en: Knowing the right moment
- name: 知新
  zh: 常有新的领悟
  en: Always learning something new
- name: 知行
  zh: 知行合一
  en: Knowing by doing
- name: 知许
  zh: 懂得期许与承诺
  en: Understanding hopes and promises
- name: 知言
  zh: 善于倾听，明辨言语
  en: One who understands what is said
- name: 知遥
  zh: 见识高远
  en: Perceiving from afar
- name: 知遇
  zh: 得遇知己
  en: Meeting those who understand
- name: 致宁
  zh: 达到内心的安宁
  en: Arriving at peace
- name: 钟秀
  zh: 汇聚天地灵秀
  en: Endowed with nature’s best
- name: 竹君
  zh: 如竹般有节的君子
  en: Principled as bamboo
- name: 竹青
  zh: 如翠竹般清新挺拔
  en: Fresh and upright as green bamboo
- name: 子涵
  zh: 有涵养的人
  en: A person of inner depth
- name: 子衿
  zh: 青青衣领，指读书人
  en: The blue collar of a student
- name: 子宁
  zh: 安宁的孩子
  en: A peaceful child
- name: 子瑜
  zh: 如美玉般的孩子
  en: A child like fine jade
- name: 梓宁
  zh: 茁壮而安宁
  en: Thriving in peace
- name: 梓桐
  zh: 梓树与梧桐，皆为良材
  en: Catalpa and paulownia, both fine timber
