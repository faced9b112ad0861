# The curated daily picks. Where two fall on one date, the earlier item in this file applies.

# Traditional festivals.
- date: { lunarMonth: 1, lunarDay: 1, dayOffset: -1 }
  name: { zh: 除夕, en: New Year’s Eve }
  surname: 高
  trivia:
    zh: 唐代诗人高适独自在旅馆过除夕，写下“故乡今夜思千里”。
    en: 'Sleepless and alone at an inn on New Year’s Eve, the Tang poet Gao Shi wrote: “At home tonight they think of me, a thousand miles away.”'
  sources: [quan-tangshi]
- date: { lunarMonth: 1, lunarDay: 1 }
  name: { zh: 春节, en: Spring Festival }
  surname: 王
  trivia:
    zh: “爆竹声中一岁除”，王安石的《元日》写了宋人过年的三件事：放爆竹、饮屠苏、换桃符。
    en: 'Wang Anshi’s poem “New Year’s Day” records three Song customs: setting off firecrackers, drinking herbal wine and hanging new peachwood charms on the door.'
  sources: [quan-songshi]
- date: { lunarMonth: 1, lunarDay: 7 }
  name: { zh: 人日, en: Everyone’s Birthday }
  surname: 薛
  trivia:
    zh: 正月初七是人日。隋代薛道衡在异乡算着日子：“入春才七日，离家已二年。”
    en: 'On the year’s seventh day, everyone’s birthday by custom, the Sui poet Xue Daoheng wrote: “Only seven days into spring, and already two years from home.”'
  sources: [renri-sigui, jingchu-suishi-ji]
- date: { lunarMonth: 1, lunarDay: 15 }
  name: { zh: 元宵, en: Lantern Festival }
  surname: 辛
  trivia:
    zh: “蓦然回首，那人却在，灯火阑珊处。”辛弃疾的这首《青玉案》，写的正是元宵夜。
    en: In Xin Qiji’s Lantern Festival lyric, he searches the crowd a thousand times, then turns and finds the one he seeks where the lanterns burn low.
  sources: [quan-songci]
- date: { lunarMonth: 2, lunarDay: 2 }
  name: { zh: 二月二, en: Dragon Head Day }
  surname: 白
  trivia:
    zh: 白居易写过一首《二月二日》：雨后初晴，“草芽菜甲一时生”。
    en: 'The Tang poet Bai Juyi named a poem after the second day of the second month: the rain has just cleared, and grass and greens all sprout at once.'
  sources: [quan-tangshi]
- date: { lunarMonth: 3, lunarDay: 3 }
  name: { zh: 上巳, en: Double Third }
  surname: 谢
  trivia:
    zh: 永和九年上巳，谢安与王羲之等人在兰亭曲水流觞，当场写成两首诗。
    en: On the Double Third of AD 353, Xie An joined the calligrapher Wang Xizhi at the Orchid Pavilion, where wine cups floated down a stream. He finished two poems.
  sources: [shizu-daquan, jinshu]
- date: { solarTerm: 清明, dayOffset: -1 }
  name: { zh: 寒食, en: Cold Food Festival }
  surname: 介
  trivia:
    zh: 相传介子推被烧死在山中，人们哀悼他，每到寒食便不生火，只吃冷食。
    en: Tradition holds that the recluse Jie Zitui died in a mountain fire, and that people mourn him at the Cold Food Festival by leaving their stoves unlit.
  sources: [jingchu-suishi-ji]
- date: { lunarMonth: 5, lunarDay: 5 }
  name: { zh: 端午, en: Dragon Boat Festival }
  surname: 屈
  trivia:
    zh: 相传屈原在五月初五投汨罗江，人们划船去救，后来成了竞渡的风俗。
    en: Tradition holds that the poet Qu Yuan drowned himself on the fifth day of the fifth month, and that dragon boat races recall the attempt to save him.
  sources: [jingchu-suishi-ji]
- date: { lunarMonth: 7, lunarDay: 7 }
  name: { zh: 七夕, en: Double Seventh }
  surname: 秦
  trivia:
    zh: 秦观写牛郎织女七夕相会，留下名句：“两情若是长久时，又岂在朝朝暮暮。”
    en: In legend, the Cowherd and the Weaver Girl meet only on the Double Seventh. “If love is lasting,” asked the Song poet Qin Guan, “who needs every dawn and dusk?”
  sources: [quan-songci]
- date: { lunarMonth: 7, lunarDay: 15 }
  name: { zh: 中元, en: Ghost Festival }
  surname: 令狐
  trivia:
    zh: 唐代令狐楚在中元节赠诗给一位道长，开篇便是“偶来人世值中元”。
    en: Linghu Chu of the Tang sent a Daoist master a poem for the Ghost Festival, picturing him burning incense in his silent temple.
  sources: [quan-tangshi]
- date: { lunarMonth: 8, lunarDay: 15 }
  name: { zh: 中秋, en: Mid-Autumn Festival }
  surname: 苏
  trivia:
    zh: 中秋夜，苏轼把酒问月，想念弟弟苏辙，写下“但愿人长久，千里共婵娟”。
    en: 'Missing his brother at Mid-Autumn, the Song poet Su Shi wrote: “May we both live long, and share this moon across a thousand miles.”'
  sources: [quan-songci]
- date: { lunarMonth: 9, lunarDay: 9 }
  name: { zh: 重阳, en: Double Ninth }
  surname: 孟
  trivia:
    zh: 东晋孟嘉重阳赴宴龙山，风吹落帽而不觉，受人嘲笑便提笔作答，满座叹服。
    en: At a Double Ninth feast, Meng Jia of the Eastern Jin never noticed the wind take his hat. Teased in writing, he dashed off a reply that won over every guest.
  sources: [jinshu]
- date: { lunarMonth: 12, lunarDay: 8 }
  name: { zh: 腊八, en: Laba Festival }
  surname: 陆
  trivia:
    zh: 陆游在腊八这天散步到西村，见乡邻互赠腊八粥，便写进了诗里。
    en: Strolling to a nearby village on Laba, the eighth day of the twelfth month, the Song poet Lu You saw neighbours exchanging festival porridge and put it in a poem.
  sources: [quan-songshi]
- date: { lunarMonth: 12, lunarDay: 23 }
  name: { zh: 北方小年, en: Little New Year (North) }
  surname: 阴
  trivia:
    zh: 小年要祭灶。相传汉代阴子方在腊日做早饭时见到灶神，祭拜之后，阴家世代得福。
    en: Little New Year honours the Kitchen God. Legend says that he appeared to Yin Zifang of the Han at the breakfast stove, and blessed the Yin family for generations.
  sources: [jingchu-suishi-ji]
- date: { lunarMonth: 12, lunarDay: 24 }
  name: { zh: 南方小年, en: Little New Year (South) }
  surname: 范
  trivia:
    zh: “古传腊月二十四，灶君朝天欲言事。”范成大的《祭灶词》记下了南宋人家送灶的情景。
    en: The Song poet Fan Chengda describes families feasting the Kitchen God at Little New Year, so that he will tell no tales when he reports to Heaven.
  sources: [quan-songshi]

# Anniversaries by the lunar calendar.
- date: { lunarMonth: 1, lunarDay: 17 }
  name: { zh: 倪瓒诞辰, en: Ni Zan’s Birthday }
  surname: 倪
  trivia:
    zh: 相传正月十七是元代画家倪瓒的生日。到了清代，还有同姓文人每年为他庆生。
    en: The Yuan painter Ni Zan’s birthday is traditionally the 17th of the first lunar month. Some five centuries on, a scholar of the same surname still kept it every year.
  sources: [yinglian-conghua]
- date: { lunarMonth: 3, lunarDay: 23 }
  name: { zh: 妈祖诞辰, en: Mazu’s Birthday }
  surname: 林
  trivia:
    zh: 相传海神妈祖本名林默，是福建莆田人，生于北宋初年的三月二十三。
    en: Tradition holds that the sea goddess Mazu was Lin Mo, a woman of Putian in Fujian, born on the 23rd of the third lunar month in AD 960.
  sources: [mingshi, surname-compilations]
- date: { lunarMonth: 5, lunarDay: 13 }
  name: { zh: 祭关公, en: Lord Guan’s Day }
  surname: 关
  trivia:
    zh: 据《明史》，每年五月十三，南京太常寺都要派官员祭祀关羽。
    en: On the 13th of the fifth lunar month, Ming officials in Nanjing made yearly offerings to Guan Yu, the general revered for his loyalty as Lord Guan.
  sources: [mingshi]
- date: { lunarMonth: 6, lunarDay: 12 }
  name: { zh: 黄庭坚诞辰, en: Huang Tingjian }
  surname: 黄
  trivia:
    zh: 六月十二是黄庭坚的生日。清代，他的谪居地广西宜山曾有地方官率学生为他设祭。
    en: The Song poet Huang Tingjian was born on the 12th of the sixth lunar month. In the Qing, students at Yishan, his place of exile, marked the day with offerings.
  sources: [yinglian-conghua]

# Anniversaries by the Gregorian calendar.
- date: { month: 3, day: 10 }
  name: { zh: 金庸诞辰, en: Jin Yong’s Birthday }
  surname: 查
  trivia:
    zh: 武侠小说家金庸本名查良镛，1924年3月10日生于浙江海宁。“镛”字拆开，就是他的笔名。
    en: The martial arts novelist Jin Yong was born Zha Liangyong on 10 March 1924. His pen name is the last character of his own name, split in two.
  sources: [surname-compilations]
- date: { month: 3, day: 14 }
  name: { zh: 圆周率日, en: Pi Day }
  surname: 祖
  trivia:
    zh: 3月14日是圆周率日。南朝祖冲之已算出，圆周率在3.1415926与3.1415927之间。
    en: Pi Day falls on 14 March, for 3.14. In the fifth century, the mathematician Zu Chongzhi had already placed pi between 3.1415926 and 3.1415927.
  sources: [suishu]
- date: { month: 4, day: 26 }
  name: { zh: 詹天佑诞辰, en: Zhan Tianyou }
  surname: 詹
  trivia:
    zh: 詹天佑生于1861年4月26日，少年时留学美国，后来主持修建了中国人自办的京张铁路。
    en: Born on 26 April 1861, Zhan Tianyou studied engineering at Yale and went on to build the Beijing–Zhangjiakou railway without foreign engineers.
  sources: [qingshi-gao, surname-compilations]
- date: { month: 5, day: 19 }
  name: { zh: 中国旅游日, en: China Tourism Day }
  surname: 徐
  trivia:
    zh: 1613年5月19日，徐霞客走出宁海西门，《徐霞客游记》由此开篇。这一天后来成了中国旅游日。
    en: Xu Xiake’s travel diaries open on 19 May 1613, as he leaves Ninghai by the west gate under a clearing sky. The date is now China Tourism Day.
  sources: [china-news-service]
- date: { month: 5, day: 31 }
  name: { zh: 吴健雄诞辰, en: Wu Jianxiong }
  surname: 吴
  trivia:
    zh: 物理学家吴健雄生于1912年5月31日。她用实验证明，弱相互作用中宇称不守恒。
    en: The physicist Wu Jianxiong (Chien-Shiung Wu) was born on 31 May 1912. Her experiment on radioactive decay showed that nature can tell left from right.
  sources: [surname-compilations]
- date: { month: 9, day: 24 }
  name: { zh: 汤显祖诞辰, en: Tang Xianzu }
  surname: 汤
  trivia:
    zh: 《牡丹亭》的作者汤显祖生于1550年9月24日，与莎士比亚同在1616年去世。
    en: Tang Xianzu, who wrote The Peony Pavilion, was born on 24 September 1550. He died in 1616, the same year as Shakespeare.
  sources: [surname-compilations]
- date: { month: 9, day: 28 }
  name: { zh: 孔子诞辰, en: Confucius’s Birthday }
  surname: 孔
  trivia:
    zh: 孔子名丘，字仲尼，相传生于公元前551年。如今人们在9月28日纪念他的诞辰。
    en: Confucius, whose name was Kong Qiu, is traditionally said to have been born in 551 BC. His birthday is now kept on 28 September.
  sources: [surname-compilations]
- date: { month: 10, day: 22 }
  name: { zh: 梅兰芳诞辰, en: Mei Lanfang }
  surname: 梅
  trivia:
    zh: 梅兰芳生于1894年10月22日。他开创了“梅派”，还在1930年把京剧带到了纽约。
    en: Born on 22 October 1894, Mei Lanfang was a master of Peking opera’s female roles. In 1930 he played to sold-out houses in New York.
  sources: [surname-compilations]
- date: { month: 11, day: 9 }
  name: { zh: 丰子恺诞辰, en: Feng Zikai }
  surname: 丰
  trivia:
    zh: 画家丰子恺生于1898年11月9日，他的漫画常用寥寥几笔，画出孩子和日常生活。
    en: Born on 9 November 1898, the painter Feng Zikai caught children and everyday life in cartoons of just a few brushstrokes.
  sources: [surname-compilations]
- date: { month: 11, day: 12 }
  name: { zh: 华罗庚诞辰, en: Hua Luogeng }
  surname: 华
  trivia:
    zh: 数学家华罗庚生于1910年11月12日。他因家贫辍学，在父亲的杂货铺里自学数学。
    en: The mathematician Hua Luogeng was born on 12 November 1910. Too poor to stay at school, he taught himself at the counter of his father’s shop.
  sources: [surname-compilations]
- date: { month: 12, day: 28 }
  name: { zh: 沈从文诞辰, en: Shen Congwen }
  surname: 沈
  trivia:
    zh: 沈从文1902年12月28日生于湖南凤凰。他写下《边城》，后半生转而研究历史文物。
    en: Shen Congwen was born in Fenghuang, Hunan, on 28 December 1902. He wrote the novel Border Town, and gave his later life to the study of antiquities.
  sources: [surname-compilations]

# Solar terms.
- date: { solarTerm: 立春 }
  name: { zh: 立春, en: Start of Spring }
  surname: 张
  trivia:
    zh: 南宋张栻在立春这天写道：“律回岁晚冰霜少，春到人间草木知。”
    en: 'At the Start of Spring, the Song scholar Zhang Shi wrote: “When spring comes to the world, the grass and trees know it.”'
  sources: [quan-songshi]
- date: { solarTerm: 雨水 }
  name: { zh: 雨水, en: Rain Water }
  surname: 韩
  trivia:
    zh: 雨水正值早春。韩愈写这时节的细雨：“天街小雨润如酥，草色遥看近却无。”
    en: Rain Water comes in early spring, when the Tang poet Han Yu saw drizzle as soft as cream, and grass that looks green from afar but vanishes close up.
  sources: [quan-tangshi]
- date: { solarTerm: 惊蛰 }
  name: { zh: 惊蛰, en: Waking of Insects }
  surname: 韦
  trivia:
    zh: “微雨众卉新，一雷惊蛰始。”韦应物的《观田家》，从惊蛰的雷声写到农人的辛劳。
    en: “One clap of thunder, and the Waking of Insects begins,” wrote the Tang poet Wei Yingwu, watching farmers end their few days of rest.
  sources: [quan-tangshi]
- date: { solarTerm: 春分 }
  name: { zh: 春分, en: Spring Equinox }
  surname: 欧阳
  trivia:
    zh: 欧阳修笔下的春分：“雨霁风光，春分天气，千花百卉争明媚。”
    en: In a lyric by Ouyang Xiu of the Song, the rain clears at the Spring Equinox, a thousand flowers vie to be brightest and swallows pair on the rafters.
  sources: [quan-songci]
- date: { solarTerm: 清明 }
  name: { zh: 清明, en: Clear and Bright }
  surname: 杜
  trivia:
    zh: “清明时节雨纷纷，路上行人欲断魂。”这首《清明》收在《千家诗》里，相传是杜牧所作。
    en: The best-known Qingming poem, in which a traveller in the drizzle asks a herdboy the way to a tavern, is traditionally credited to Du Mu of the Tang.
  sources: [qianjia-shi]
- date: { solarTerm: 谷雨 }
  name: { zh: 谷雨, en: Grain Rain }
  surname: 廖
  trivia:
    zh: 谷雨是采茶的时节。诗人廖融写道：“拨棹茶川去，初逢谷雨晴。”
    en: Grain Rain is the season for picking tea. The tenth-century poet Liao Rong wrote of rowing off to the tea valley on its first fine day.
  sources: [quan-songshi]
- date: { solarTerm: 立夏 }
  name: { zh: 立夏, en: Start of Summer }
  surname: 朱
  trivia:
    zh: 立夏前一天，宋人朱翌登上山亭，见樱桃将熟，写下“忽惊夏向明朝立”。
    en: At a hillside pavilion, with the cherries almost ripe, the Song poet Zhu Yi was startled to realise that the next day was the Start of Summer.
  sources: [quan-songshi]
- date: { solarTerm: 小满 }
  name: { zh: 小满, en: Grain Buds }
  surname: 巩
  trivia:
    zh: 小满将至，南宋巩丰清晨赶路遇上雷雨，见酒便宜、茶又多，便在诗里说“不妨乘兴且徘徊”。
    en: On the road at dawn as Grain Buds drew near, the Song poet Gong Feng met thunder and rain, and found cheap wine and plentiful tea good reasons to linger.
  sources: [quan-songshi]
- date: { solarTerm: 芒种 }
  name: { zh: 芒种, en: Grain in Ear }
  surname: 楼
  trivia:
    zh: 南宋楼璹的《耕图》诗写父子一同拔秧：“及时趁芒种，散著畦东西。”
    en: In the farming poems of Lou Shu of the Song, father and son pull rice seedlings at dawn, hurrying to plant them out in time for Grain in Ear.
  sources: [quan-songshi]
- date: { solarTerm: 夏至 }
  name: { zh: 夏至, en: Summer Solstice }
  surname: 权
  trivia:
    zh: 唐代权德舆在夏至写诗提醒烈日，阴气已悄悄萌生：“寄言赫曦景，今日一阴生。”
    en: 'At the Summer Solstice, the Tang poet Quan Deyu sent word to the blazing sun: today yin, the cool and dark side of the year, is born again.'
  sources: [quan-tangshi]
- date: { solarTerm: 小暑 }
  name: { zh: 小暑, en: Minor Heat }
  surname: 独孤
  trivia:
    zh: 唐代独孤及称赞石竹花：“不怕南风热，能迎小暑开。”
    en: 'The Tang writer Dugu Ji praised the Chinese pink: “Unafraid of the hot south wind, it opens to welcome Minor Heat.”'
  sources: [quan-tangshi]
- date: { solarTerm: 大暑 }
  name: { zh: 大暑, en: Major Heat }
  surname: 曾
  trivia:
    zh: 南宋曾几在《大暑》诗里叹“清风无处寻”，热得索性把经书当了枕头。
    en: In his poem “Major Heat”, Zeng Ji of the Song can find no breeze anywhere, so he gives up studying and uses the classics as a pillow.
  sources: [quan-songshi]
- date: { solarTerm: 立秋 }
  name: { zh: 立秋, en: Start of Autumn }
  surname: 刘
  trivia:
    zh: 南宋刘翰在立秋夜里醒来，寻不见秋声，只见“满阶梧叶月明中”。
    en: Waking at the Start of Autumn, the Song poet Liu Han went looking for the sound of the season and found only moonlit steps covered in parasol-tree leaves.
  sources: [quan-songshi]
- date: { solarTerm: 处暑 }
  name: { zh: 处暑, en: End of Heat }
  surname: 仇
  trivia:
    zh: 处暑后一场风雨，宋末元初的仇远写道：“疾风驱急雨，残暑扫除空。”
    en: Just after the End of Heat, the poet Qiu Yuan, who lived from the Song into the Yuan, watched a storm sweep summer away and leave his silk fan with nothing to do.
  sources: [quan-songshi]
- date: { solarTerm: 白露 }
  name: { zh: 白露, en: White Dew }
  surname: 鲍
  trivia:
    zh: 唐代鲍溶的《白露》诗写秋意渐浓：蝉声歇了，萤火暗了，燕子和大雁都要动身。
    en: In “White Dew”, by the Tang poet Bao Rong, the cicadas fall quiet, the fireflies dim and the swallows and wild geese are hurried on their way.
  sources: [quan-tangshi]
- date: { solarTerm: 秋分 }
  name: { zh: 秋分, en: Autumn Equinox }
  surname: 贾
  trivia:
    zh: “漏钟仍夜浅，时节欲秋分。”贾岛喜逢友人夜访，两人踏苔散步，枕石论文。
    en: One night near the Autumn Equinox, a friend called on the Tang poet Jia Dao. They strolled over the moss, then lay with rocks for pillows and talked about writing.
  sources: [quan-tangshi]
- date: { solarTerm: 寒露 }
  name: { zh: 寒露, en: Cold Dew }
  surname: 曹
  trivia:
    zh: 南宋曹彦约在寒露这天被风雨阻在归途，惦记着家里瓮中的酒、篱边的黄花。
    en: Stormbound near home on the day of Cold Dew, Cao Yanyue of the Song wrote of the wine that must be ready in its jar and the yellow flowers by his fence.
  sources: [quan-songshi]
- date: { solarTerm: 霜降 }
  name: { zh: 霜降, en: Frost’s Descent }
  surname: 李
  trivia:
    zh: 霜降叶落，只有松柏依旧苍翠。宋代名臣李纲见了，写诗寄托自己的心志。
    en: When the leaves fell at Frost’s Descent, the Song statesman Li Gang wrote a poem to the pines and cypresses, which alone looked greener than ever.
  sources: [quan-songshi]
- date: { solarTerm: 立冬 }
  name: { zh: 立冬, en: Start of Winter }
  surname: 周
  trivia:
    zh: “立冬前一夕，聒地起寒风。”南宋周南的诗里，一夜风起，就该把冬衣翻出来了。
    en: On the night before the Start of Winter, wrote the Song poet Zhou Nan, a cold wind came roaring in, and out came the warm clothes.
  sources: [quan-songshi]
- date: { solarTerm: 小雪 }
  name: { zh: 小雪, en: Minor Snow }
  surname: 戴
  trivia:
    zh: 唐代戴叔伦有一首与节气同名的《小雪》，写书窗外的雪花：“一片飞来一片寒。”
    en: 'A poem by Dai Shulun of the Tang shares its title with Minor Snow. He watches from his study window: “Each flake that flies in is a flake of cold.”'
  sources: [quan-tangshi]
- date: { solarTerm: 大雪 }
  name: { zh: 大雪, en: Major Snow }
  surname: 杨
  trivia:
    zh: 到了大雪节气却不见雪，南宋杨万里便在诗里打趣：“节名大雪雪何曾。”
    en: 'When Major Snow arrived without a single flake, the Song poet Yang Wanli teased: “They call it Major Snow, but when did it ever snow?”'
  sources: [quan-songshi]
- date: { solarTerm: 冬至 }
  name: { zh: 冬至, en: Winter Solstice }
  surname: 邵
  trivia:
    zh: 北宋邵雍的《冬至吟》把最长的夜看作新的开始：“一阳初起处，万物未生时。”
    en: 'The Song philosopher Shao Yong saw the Winter Solstice as a beginning: the moment when yang, the force of warmth and light, first stirs and nothing has yet been born.'
  sources: [quan-songshi]
- date: { solarTerm: 小寒 }
  name: { zh: 小寒, en: Minor Cold }
  surname: 元
  trivia:
    zh: 相传元稹为二十四节气各写了一首诗，小寒一首写喜鹊筑巢：“欢鹊垒新巢。”
    en: A cycle of poems on the 24 solar terms is attributed to Yuan Zhen of the Tang. In the one for Minor Cold, cheerful magpies are already building new nests.
  sources: [yong-niansi-qi-shi]
- date: { solarTerm: 大寒 }
  name: { zh: 大寒, en: Major Cold }
  surname: 宋
  trivia:
    zh: 北宋宋庠在大寒之夜对灯而坐，感叹一年将尽：“寒灯随远梦，残历卷流年。”
    en: Sitting up by a cold lamp on the night of Major Cold, the 11th-century poet Song Xiang saw the year being rolled away with the last of the calendar.
  sources: [quan-songshi]
