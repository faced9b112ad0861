# Full names that are never suggested. Matching ignores tones, and merges z/zh, c/ch, s/sh, in/ing
# and en/eng, as many speakers do.

# A full name must not start with the sound of one of these words.
homophones:
  哀嚎: ai hao
  哀伤: ai shang
  哀怨: ai yuan
  癌症: ai zheng
  艾滋: ai zi
  暗器: an qi
  黯然: an ran
  肮脏: ang zang
  白痴: bai chi
  白费: bai fei
  败家: bai jia
  拜金: bai jin
  败类: bai lei
  白忙: bai mang
  白事: bai shi
  白眼: bai yan
  搬砖: ban zhuan
  暴毙: bao bi
  暴君: bao jun
  暴力: bao li
  报应: bao ying
  抱怨: bao yuan
  包子: bao zi
  悲哀: bei ai
  悲剧: bei ju
  悲凉: bei liang
  悲伤: bei shang
  卑微: bei wei
  被子: bei zi
  笨蛋: ben dan
  闭经: bi jing
  鼻涕: bi ti
  鼻炎: bi yan
  避孕: bi yun
  便秘: bian mi
  病情: bing qing
  病人: bing ren
  病逝: bing shi
  病危: bing wei
  剥削: bo xue
  脖子: bo zi
  菜刀: cai dao
  菜鸟: cai niao
  猜疑: cai yi
  苍凉: cang liang
  苍蝇: cang ying
  草包: cao bao
  操心: cao xin
  草纸: cao zhi
  差劲: cha jin
  豺狼: chai lang
  车祸: che huo
  沉船: chen chuan
  陈腐: chen fu
  沉沦: chen lun
  沉默: chen mo
  惩罚: cheng fa
  痴呆: chi dai
  迟到: chi dao
  迟钝: chi dun
  吃屎: chi shi
  虫子: chong zi
  丑陋: chou lou
  仇人: chou ren
  丑闻: chou wen
  出轨: chu gui
  出家: chu jia
  畜生: chu sheng
  处刑: chu xing
  初夜: chu ye
  蠢材: chun cai
  春梦: chun meng
  蠢人: chun ren
  催命: cui ming
  大便: da bian
  打架: da jia
  歹徒: dai tu
  代孕: dai yun
  呆子: dai zi
  单身: dan shen
  胆小: dan xiao
  倒霉: dao mei
  盗墓: dao mu
  低能: di neng
  敌人: di ren
  低俗: di su
  刁民: diao min
  钉子: ding zi
  冻死: dong si
  动物: dong wu
  痘痘: dou dou
  赌博: du bo
  杜绝: du jue
  毒品: du pin
  肚脐: du qi
  肚脐眼: du qi yan
  独身: du shen
  堵心: du xin
  毒药: du yao
  毒瘾: du yin
  肚子: du zi
  肚子疼: du zi teng
  短命: duan ming
  断气: duan qi
  断子: duan zi
  恶人: e ren
  恶心: e xin
  恶意: e yi
  厄运: e yun
  发疯: fa feng
  发情: fa qing
  发炎: fa yan
  犯病: fan bing
  犯贱: fan jian
  犯人: fan ren
  饭桶: fan tong
  饭碗: fan wan
  反胃: fan wei
  烦心: fan xin
  犯罪: fan zui
  放屁: fang pi
  房事: fang shi
  废话: fei hua
  废品: fei pin
  废人: fei ren
  绯闻: fei wen
  废物: fei wu
  肺炎: fei yan
  粪便: fen bian
  坟墓: fen mu
  疯狂: feng kuang
  风流: feng liu
  疯子: feng zi
  腐败: fu bai
  福薄: fu bao
  腹泻: fu xie
  负心: fu xin
  敷衍: fu yan
  复印: fu yin
  浮云: fu yun
  肝癌: gan ai
  干瘪: gan bie
  肝炎: gan yan
  高烧: gao shao
  睾丸: gao wan
  搞笑: gao xiao
  嗝屁: ge pi
  割腕: ge wan
  公公: gong gong
  攻击: gong ji
  宫颈: gong jing
  宫刑: gong xing
  狗命: gou ming
  苟且: gou qie
  狗屎: gou shi
  狗熊: gou xiong
  勾引: gou yin
  孤独: gu du
  孤儿: gu er
  骨灰: gu hui
  孤立: gu li
  故意: gu yi
  棺材: guan cai
  关门: guan men
  光棍: guang gun
  鬼魂: gui hun
  龟孙: gui sun
  归天: gui tian
  归西: gui xi
  诡异: gui yi
  鬼子: gui zi
  过敏: guo min
  过期: guo qi
  过世: guo shi
  害虫: hai chong
  害人: hai ren
  汉奸: han jian
  寒心: han xin
  汗颜: han yan
  好色: hao se
  耗子: hao zi
  喝醉: he zui
  黑心: hei xin
  红颜祸水: hong yan huo shui
  后悔: hou hui
  后事: hou shi
  猴子: hou zi
  狐臭: hu chou
  胡来: hu lai
  狐狸: hu li
  狐狸精: hu li jing
  胡说: hu shuo
  糊涂: hu tu
  胡言: hu yan
  忽悠: hu you
  胡子: hu zi
  花痴: hua chi
  化灰: hua hui
  滑稽: hua ji
  花心: hua xin
  坏蛋: huai dan
  坏人: huai ren
  怀疑: huai yi
  怀孕: huai yun
  幻灭: huan mie
  黄昏: huang hun
  黄连: huang lian
  荒凉: huang liang
  黄泉: huang quan
  黄色: huang se
  谎言: huang yan
  毁灭: hui mie
  晦气: hui qi
  毁容: hui rong
  灰心: hui xin
  混蛋: hun dan
  昏君: hun jun
  祸害: huo hai
  祸水: huo shui
  寂寞: ji mo
  妓女: ji nü
  寄生: ji sheng
  鸡瘟: ji wen
  畸形: ji xing
  妓院: ji yuan
  假货: jia huo
  假冒: jia mao
  假正经: jia zheng jing
  奸臣: jian chen
  奸情: jian qing
  贱人: jian ren
  奸细: jian xi
  监狱: jian yu
  僵尸: jiang shi
  酱油: jiang you
  焦虑: jiao lü
  脚气: jiao qi
  矫情: jiao qing
  绞刑: jiao xing
  戒严: jie yan
  禁欲: jin yu
  惊恐: jing kong
  经期: jing qi
  精神病: jing shen bing
  精液: jing ye
  精子: jing zi
  拒绝: ju jue
  巨婴: ju ying
  绝后: jue hou
  绝望: jue wang
  绝育: jue yu
  绝症: jue zheng
  开除: kai chu
  抗议: kang yi
  可悲: ke bei
  可怜: ke lian
  可惜: ke xi
  可笑: ke xiao
  可疑: ke yi
  恐怖: kong bu
  空虚: kong xu
  口臭: kou chou
  苦力: ku li
  苦命: ku ming
  哭泣: ku qi
  枯萎: ku wei
  裤子: ku zi
  狂人: kuang ren
  傀儡: kui lei
  亏心: kui xin
  赖皮: lai pi
  懒惰: lan duo
  滥情: lan qing
  烂人: lan ren
  阑尾: lan wei
  浪费: lang fei
  狼心: lang xin
  浪子: lang zi
  劳累: lao lei
  老鼠: lao shu
  牢狱: lao yu
  勒索: le suo
  雷人: lei ren
  累赘: lei zhui
  冷漠: leng mo
  冷清: leng qing
  冷笑: leng xiao
  冷血: leng xue
  离婚: li hun
  痢疾: li ji
  戾气: li qi
  离世: li shi
  离异: li yi
  凉凉: liang liang
  潦倒: liao dao
  劣质: lie zhi
  淋病: lin bing
  吝啬: lin se
  临终: lin zhong
  凌迟: ling chi
  零蛋: ling dan
  灵柩: ling jiu
  陵墓: ling mu
  灵位: ling wei
  陵园: ling yuan
  流产: liu chan
  流浪: liu lang
  流氓: liu mang
  流血: liu xue
  流言: liu yan
  瘤子: liu zi
  聋哑: long ya
  聋子: long zi
  漏洞: lou dong
  路人: lu ren
  驴子: lü zi
  乱伦: luan lun
  沦落: lun luo
  落榜: luo bang
  裸奔: luo ben
  啰嗦: luo suo
  裸体: luo ti
  裸照: luo zhao
  麻烦: ma fan
  麻木: ma mu
  骂人: ma ren
  马桶: ma tong
  蚂蚁: ma yi
  麻子: ma zi
  卖身: mai shen
  卖淫: mai yin
  埋葬: mai zang
  蛮横: man heng
  盲目: mang mu
  茫然: mang ran
  盲人: mang ren
  毛病: mao bing
  茅厕: mao ce
  梅毒: mei du
  霉菌: mei jun
  没命: mei ming
  没有: mei you
  霉运: mei yun
  梦魇: meng yan
  梦遗: meng yi
  迷路: mi lu
  迷茫: mi mang
  迷信: mi xin
  冥币: ming bi
  命短: ming duan
  冥婚: ming hun
  魔鬼: mo gui
  没落: mo luo
  末日: mo ri
  陌生: mo sheng
  谋杀: mou sha
  墓地: mu di
  木鱼: mu yu
  墓园: mu yuan
  墓志铭: mu zhi ming
  母猪: mu zhu
  难产: nan chan
  难看: nan kan
  难听: nan ting
  难闻: nan wen
  溺水: ni shui
  逆子: ni zi
  孽子: nie zi
  牛粪: niu fen
  脓包: nong bao
  怄气: ou qi
  呕吐: ou tu
  叛逆: pan ni
  叛徒: pan tu
  判刑: pan xing
  胖子: pang zi
  赔本: pei ben
  赔光: pei guang
  赔命: pei ming
  赔钱: pei qian
  屁股: pi gu
  脾气: pi qi
  屁眼: pi yan
  痞子: pi zi
  骗人: pian ren
  骗子: pian zi
  嫖客: piao ke
  贫穷: pin qiong
  贫血: pin xue
  平庸: ping yong
  破产: po chan
  仆人: pu ren
  凄凉: qi liang
  欺凌: qi ling
  欺骗: qi pian
  气人: qi ren
  歧视: qi shi
  欠钱: qian qian
  欠债: qian zhai
  强奸: qiang jian
  抢劫: qiang jie
  敲诈: qiao zha
  侵略: qin lüe
  禽兽: qin shou
  情妇: qing fu
  轻生: qing sheng
  情欲: qing yu
  囚犯: qiu fan
  囚禁: qiu jin
  蚯蚓: qiu yin
  蛆虫: qu chong
  屈辱: qu ru
  去世: qu shi
  全完: quan wan
  缺德: que de
  缺钱: que qian
  缺心眼: que xin yan
  任性: ren xing
  人妖: ren yao
  人渣: ren zha
  乳房: ru fang
  乳晕: ru yun
  软弱: ruan ruo
  撒谎: sa huang
  丧命: sang ming
  丧事: sang shi
  傻瓜: sha gua
  杀人: sha ren
  沙眼: sha yan
  傻子: sha zi
  疝气: shan qi
  上吊: shang diao
  伤亡: shang wang
  伤心: shang xin
  少心眼: shao xin yan
  烧纸: shao zhi
  蛇蝎: she xie
  神经: shen jing
  神经病: shen jing bing
  肾虚: shen xu
  肾炎: shen yan
  呻吟: shen yin
  生病: sheng bing
  剩饭: sheng fan
  牲口: sheng kou
  生气: sheng qi
  失败: shi bai
  失聪: shi cong
  失德: shi de
  尸骨: shi gu
  失火: shi huo
  失禁: shi jin
  失礼: shi li
  失恋: shi lian
  失眠: shi mian
  失明: shi ming
  石墓: shi mu
  屎盆: shi pen
  失身: shi shen
  尸体: shi ti
  失望: shi wang
  失信: shi xin
  失业: shi ye
  失忆: shi yi
  湿疹: shi zhen
  屎真香: shi zhen xiang
  虱子: shi zi
  受气: shou qi
  寿衣: shou yi
  受罪: shou zui
  输光: shu guang
  输钱: shu qian
  输液: shu ye
  鼠疫: shu yi
  水货: shui huo
  思春: si chun
  死期: si qi
  死人: si ren
  死神: si shen
  私生: si sheng
  死尸: si shi
  死亡: si wang
  死心: si xin
  死刑: si xing
  送命: song ming
  送钱: song qian
  送死: song si
  送葬: song zang
  送终: song zhong
  宿命: su ming
  俗气: su qi
  俗人: su ren
  随便: sui bian
  碎尸: sui shi
  损人: sun ren
  孙子: sun zi
  索命: suo ming
  太监: tai jian
  瘫痪: tan huan
  贪婪: tan lan
  叹气: tan qi
  贪污: tan wu
  贪心: tan xin
  糖尿: tang niao
  逃犯: tao fan
  逃命: tao ming
  淘汰: tao tai
  逃学: tao xue
  讨厌: tao yan
  疼痛: teng tong
  天谴: tian qian
  天灾: tian zai
  痛风: tong feng
  通奸: tong jian
  痛经: tong jing
  痛苦: tong ku
  痛心: tong xin
  偷窃: tou qie
  偷情: tou qing
  土气: tu qi
  徒刑: tu xing
  吐血: tu xue
  秃子: tu zi
  拖延: tuo yan
  脱衣: tuo yi
  完蛋: wan dan
  王八: wang ba
  忘本: wang ben
  忘恩: wang en
  亡国: wang guo
  亡魂: wang hun
  亡灵: wang ling
  亡命: wang ming
  枉然: wang ran
  妄想: wang xiang
  胃癌: wei ai
  未成: wei cheng
  违法: wei fa
  未婚: wei hun
  伪君子: wei jun zi
  伪善: wei shan
  猥琐: wei suo
  危险: wei xian
  猥亵: wei xie
  胃炎: wei yan
  瘟神: wen shen
  瘟疫: wen yi
  蚊子: wen zi
  窝囊: wo nang
  无耻: wu chi
  乌龟: wu gui
  污秽: wu hui
  无赖: wu lai
  无聊: wu liao
  污染: wu ran
  侮辱: wu ru
  乌鸦: wu ya
  无友人: wu you ren
  乌云: wu yun
  吸毒: xi du
  稀烂: xi lan
  牺牲: xi sheng
  下贱: xia jian
  下流: xia liu
  吓人: xia ren
  瞎子: xia zi
  嫌弃: xian qi
  嫌疑: xian yi
  咸鱼: xian yu
  想死: xiang si
  笑话: xiao hua
  小气: xiao qi
  小人: xiao ren
  消亡: xiao wang
  消炎: xiao yan
  邪恶: xie e
  泄气: xie qi
  心虚: xin xu
  性病: xing bing
  性交: xing jiao
  刑期: xing qi
  性欲: xing yu
  凶器: xiong qi
  凶手: xiong shou
  凶兆: xiong zhao
  羞耻: xiu chi
  休克: xiu ke
  虚假: xu jia
  虚伪: xu wei
  血腥: xue xing
  寻死: xun si
  哑巴: ya ba
  压抑: ya yi
  阉割: yan ge
  咽气: yan qi
  阉人: yan ren
  厌世: yan shi
  炎症: yan zheng
  羊癫疯: yang dian feng
  阳具: yang ju
  阳痿: yang wei
  洋相: yang xiang
  要饭: yao fan
  妖怪: yao guai
  妖精: yao jing
  要命: yao ming
  谣言: yao yan
  夭折: yao zhe
  野人: ye ren
  野心: ye xin
  野种: ye zhong
  遗憾: yi han
  遗精: yi jing
  疫情: yi qing
  遗容: yi rong
  遗体: yi ti
  遗忘: yi wang
  异味: yi wei
  遗像: yi xiang
  遗言: yi yan
  意淫: yi yin
  抑郁: yi yu
  淫荡: yin dang
  阴道: yin dao
  淫秽: yin hui
  阴魂: yin hun
  阴间: yin jian
  阴茎: yin jing
  淫乱: yin luan
  阴谋: yin mou
  阴森: yin sen
  淫威: yin wei
  阴险: yin xian
  阴阳: yin yang
  淫欲: yin yu
  婴灵: ying ling
  庸才: yong cai
  庸人: yong ren
  庸俗: yong su
  庸医: yong yi
  有病: you bing
  幽灵: you ling
  油腻: you ni
  忧伤: you shang
  忧郁: you yu
  幽怨: you yuan
  幼稚: you zhi
  愚笨: yu ben
  愚蠢: yu chun
  愚昧: yu mei
  郁闷: yu men
  愚人: yu ren
  鱼腥: yu xing
  淤血: yu xue
  冤魂: yuan hun
  冤家: yuan jia
  怨气: yuan qi
  冤枉: yuan wang
  元凶: yuan xiong
  怨言: yuan yan
  月经: yue jing
  越狱: yue yu
  晕倒: yun dao
  孕妇: yun fu
  陨落: yun luo
  灾难: zai nan
  灾星: zai xing
  脏话: zang hua
  葬礼: zang li
  脏乱: zang luan
  早死: zao si
  早泄: zao xie
  憎恨: zeng hen
  渣男: zha nan
  诈骗: zha pian
  债主: zhai zhu
  战犯: zhan fan
  蟑螂: zhang lang
  胀气: zhang qi
  张扬: zhang yang
  肇事: zhao shi
  找死: zhao si
  折寿: zhe shou
  真笨: zhen ben
  真蠢: zhen chun
  真烦: zhen fan
  狰狞: zheng ning
  痔疮: zhi chuang
  致命: zhi ming
  窒息: zhi xi
  智障: zhi zhang
  重病: zhong bing
  中风: zhong feng
  肿瘤: zhong liu
  皱纹: zhou wen
  咒语: zhou yu
  猪肝: zhu gan
  猪圈: zhu juan
  猪脑: zhu nao
  猪肉: zhu rou
  侏儒: zhu ru
  猪食: zhu shi
  猪头: zhu tou
  猪瘟: zhu wen
  猪一群: zhu yi qun
  撞墙: zhuang qiang
  装傻: zhuang sha
  拙劣: zhuo lie
  自卑: zi bei
  子宫: zi gong
  自尽: zi jin
  自杀: zi sha
  自私: zi si
  自慰: zi wei
  自刎: zi wen
  纵欲: zong yu
  走狗: zou gou
  走私: zou si
  诅咒: zu zhou
  坐牢: zuo lao
  作孽: zuo nie
  作死: zuo si

# A surname that sounds like a negation must not precede the sound of a quality: 吴德 is heard as 无德.
negations:
  别: bie
  不: bu
  非: fei
  假: jia
  没: mei
  莫: mo
  缺: que
  无: wu
qualities:
  爱: ai
  安: an
  才: cai
  诚: cheng
  德: de
  恩: en
  法: fa
  福: fu
  光: guang
  好: hao
  和: he
  后: hou
  慧: hui
  家: jia
  洁: jie
  敬: jing
  康: kang
  乐: le
  礼: li
  良: liang
  美: mei
  名: ming
  能: neng
  宁: ning
  品: pin
  钱: qian
  情: qing
  趣: qu
  仁: ren
  善: shan
  生: sheng
  思: si
  望: wang
  为: wei
  文: wen
  戏: xi
  孝: xiao
  心: xin
  学: xue
  雅: ya
  言: yan
  义: yi
  用: yong
  语: yu
  缘: yuan
  悦: yue
  真: zhen
  正: zheng
  知: zhi
  子: zi

# A full name must not sound like that of one of these notorious figures of history or fiction.
namesakes:
  安禄山: an lu shan
  蔡京: cai jing
  陈公博: chen gong bo
  陈世美: chen shi mei
  董贤: dong xian
  董卓: dong zhuo
  高俅: gao qiu
  高纬: gao wei
  高洋: gao yang
  高湛: gao zhan
  和珅: he shen
  侯景: hou jing
  黄皓: huang hao
  黄世仁: huang shi ren
  贾南风: jia nan feng
  贾瑞: jia rui
  贾似道: jia si dao
  江彬: jiang bin
  来俊臣: lai jun chen
  李莲英: li lian ying
  李林甫: li lin fu
  梁冀: liang ji
  刘瑾: liu jin
  刘豫: liu yu
  吕布: lü bu
  万俟卨: mo qi xie
  潘金莲: pan jin lian
  潘仁美: pan ren mei
  钱宁: qian ning
  秦桧: qin hui
  石敬瑭: shi jing tang
  史弥远: shi mi yuan
  史思明: shi si ming
  孙皓: sun hao
  童贯: tong guan
  汪精卫: wang jing wei
  王莽: wang mang
  王振: wang zhen
  汪直: wang zhi
  魏忠贤: wei zhong xian
  吴三桂: wu san gui
  吴曦: wu xi
  西门庆: xi men qing
  严世蕃: yan shi fan
  严嵩: yan song
  杨广: yang guang
  杨国忠: yang guo zhong
  杨康: yang kang
  尹志平: yin zhi ping
  袁世凯: yuan shi kai
  岳不群: yue bu qun
  张邦昌: zhang bang chang
  张俊: zhang jun
  张勋: zhang xun
  赵高: zhao gao
  周佛海: zhou fo hai
  周兴: zhou xing
  朱温: zhu wen
