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
  安息: an xi
  肮脏: ang zang
  败北: bai bei
  白菜: bai cai
  白痴: bai chi
  白带: bai dai
  白费: bai fei
  白干: bai gan
  败家: bai jia
  拜金: bai jin
  败类: bai lei
  白莲: bai lian
  白忙: bai mang
  白沫: bai mo
  白念: bai nian
  白事: bai shi
  白送: bai song
  白眼: bai yan
  白蚁: bai yi
  搬砖: ban zhuan
  暴毙: bao bi
  报废: bao fei
  抱憾: bao han
  报警: bao jing
  暴君: bao jun
  暴力: bao li
  暴乱: bao luan
  抱歉: bao qian
  报丧: bao sang
  暴尸: bao shi
  暴徒: bao tu
  包养: bao yang
  报应: bao ying
  鲍鱼: bao yu
  抱怨: bao yuan
  暴躁: bao zao
  包子: bao zi
  悲哀: bei ai
  悲剧: bei ju
  悲凉: bei liang
  悲伤: bei shang
  卑微: bei wei
  被子: bei zi
  笨蛋: ben dan
  必败: bi bai
  闭经: bi jing
  毙命: bi ming
  避难: bi nan
  必输: bi shu
  必死: bi si
  鼻涕: bi ti
  鼻血: bi xue
  鼻炎: bi yan
  毕业证: bi ye zheng
  鄙夷: bi yi
  避孕: bi yun
  鼻子: bi zi
  便秘: bian mi
  变态: bian tai
  变性: bian xing
  病情: bing qing
  病人: bing ren
  病逝: bing shi
  病危: bing wei
  剥削: bo xue
  脖子: bo zi
  不齿: bu chi
  不纯: bu chun
  不吉: bu ji
  不俊: bu jun
  不灵: bu ling
  不满: bu man
  不妙: bu miao
  不配: bu pei
  不如: bu ru
  不爽: bu shuang
  不顺: bu shun
  不通: bu tong
  不贤: bu xian
  不祥: bu xiang
  不要: bu yao
  不孕: bu yun
  不忠: bu zhong
  菜刀: cai dao
  菜鸡: cai ji
  菜鸟: cai niao
  猜疑: cai yi
  苍凉: cang liang
  苍蝇: cang ying
  草包: cao bao
  操蛋: cao dan
  操心: cao xin
  草纸: cao zhi
  差劲: cha jin
  豺狼: chai lang
  拆迁: chai qian
  常病: chang bing
  肠道: chang dao
  娼妓: chang ji
  偿命: chang ming
  常输: chang shu
  肠胃: chang wei
  肠炎: chang yan
  肠子: chang zi
  车祸: che huo
  沉船: chen chuan
  尘肺: chen fei
  陈腐: chen fu
  沉沦: chen lun
  沉默: chen mo
  沉痛: chen tong
  惩罚: cheng fa
  痴呆: chi dai
  迟到: chi dao
  迟钝: chi dun
  吃屎: chi shi
  虫子: chong zi
  丑陋: chou lou
  仇人: chou ren
  丑闻: chou wen
  出殡: chu bin
  出轨: chu gui
  出家: chu jia
  畜生: chu sheng
  处刑: chu xing
  初夜: chu ye
  出狱: chu yu
  垂危: chui wei
  蠢材: chun cai
  春梦: chun meng
  蠢人: chun ren
  摧毁: cui hui
  催泪: cui lei
  催命: cui ming
  催情: cui qing
  脆弱: cui ruo
  催死: cui si
  大便: da bian
  打架: da jia
  带病: dai bing
  歹毒: dai du
  怠慢: dai man
  歹人: dai ren
  袋鼠: dai shu
  歹徒: dai tu
  戴孝: dai xiao
  歹心: dai xin
  待业: dai ye
  带鱼: dai yu
  代孕: dai yun
  呆子: dai zi
  单身: dan shen
  胆小: dan xiao
  倒霉: dao mei
  盗墓: dao mu
  等死: deng si
  瞪眼: deng yan
  低能: di neng
  敌人: di ren
  低俗: di su
  刁民: diao min
  丁克: ding ke
  叮咬: ding yao
  钉子: ding zi
  洞房: dong fang
  冻僵: dong jiang
  动乱: dong luan
  冻伤: dong shang
  冻死: dong si
  动物: dong wu
  痘痘: dou dou
  豆腐: dou fu
  斗鸡: dou ji
  豆浆: dou jiang
  豆芽: dou ya
  毒饼: du bing
  赌博: du bo
  赌场: du chang
  毒虫: du chong
  毒害: du hai
  妒忌: du ji
  杜绝: du jue
  杜蕾: du lei
  毒品: du pin
  肚脐: du qi
  肚脐眼: du qi yan
  赌钱: du qian
  独身: du shen
  毒死: du si
  毒素: du su
  肚痛: du tong
  堵心: du xin
  独眼: du yan
  毒药: du yao
  毒液: du ye
  独一人: du yi ren
  毒瘾: du yin
  肚子: du zi
  肚子疼: du zi teng
  断肠: duan chang
  短见: duan jian
  断粮: duan liang
  短路: duan lu
  短命: duan ming
  断气: duan qi
  短浅: duan qian
  断情: duan qing
  断送: duan song
  短小: duan xiao
  断袖: duan xiu
  断崖: duan ya
  断子: duan zi
  恶人: e ren
  恶心: e xin
  恶意: e yi
  厄运: e yun
  发疯: fa feng
  发情: fa qing
  发炎: fa yan
  犯案: fan an
  翻白眼: fan bai yan
  犯病: fan bing
  饭菜: fan cai
  反常: fan chang
  翻船: fan chuan
  犯蠢: fan chun
  反动: fan dong
  贩毒: fan du
  反感: fan gan
  饭馆: fan guan
  饭锅: fan guo
  饭盒: fan he
  犯贱: fan jian
  犯困: fan kun
  泛滥: fan lan
  翻脸: fan lian
  饭量: fan liang
  犯难: fan nan
  反叛: fan pan
  犯人: fan ren
  凡士林: fan shi lin
  范思哲: fan si zhe
  饭桶: fan tong
  饭碗: fan wan
  反胃: fan wei
  烦心: fan xin
  繁殖: fan zhi
  犯罪: fan zui
  妨碍: fang ai
  房贷: fang dai
  防腐: fang fu
  放屁: fang pi
  放弃: fang qi
  房事: fang shi
  放血: fang xue
  肺病: fei bing
  废除: fei chu
  废话: fei hua
  废品: fei pin
  废弃: fei qi
  废人: fei ren
  肥肉: fei rou
  匪徒: fei tu
  绯闻: fei wen
  废物: fei wu
  废墟: fei xu
  肺炎: fei yan
  肥皂: fei zao
  肥猪: fei zhu
  粪便: fen bian
  坟墓: fen mu
  粪土: fen tu
  疯病: feng bing
  风尘: feng chen
  讽刺: feng ci
  风干: feng gan
  风寒: feng han
  封建: feng jian
  疯狂: feng kuang
  风流: feng liu
  疯人: feng ren
  风骚: feng sao
  风湿: feng shi
  疯子: feng zi
  腐败: fu bai
  福薄: fu bao
  负担: fu dan
  服毒: fu du
  付费: fu fei
  讣告: fu gao
  夫君: fu jun
  妇科: fu ke
  腐烂: fu lan
  俘虏: fu lu
  父母: fu mu
  肤浅: fu qian
  父亲: fu qin
  夫人: fu ren
  腐肉: fu rou
  腐乳: fu ru
  负伤: fu shang
  赴死: fu si
  腹痛: fu tong
  腹泻: fu xie
  负心: fu xin
  腐朽: fu xiu
  敷衍: fu yan
  服药: fu yao
  服役: fu yi
  复印: fu yin
  浮云: fu yun
  浮躁: fu zao
  浮肿: fu zhong
  肝癌: gan ai
  干瘪: gan bie
  干咳: gan ke
  感染: gan ran
  干尸: gan shi
  肝炎: gan yan
  高傲: gao ao
  高仿: gao fang
  搞基: gao ji
  高烧: gao shao
  睾丸: gao wan
  搞笑: gao xiao
  膏药: gao yao
  告终: gao zhong
  隔离: ge li
  嗝屁: ge pi
  割腕: ge wan
  公厕: gong ce
  公公: gong gong
  公害: gong hai
  宫寒: gong han
  攻击: gong ji
  宫颈: gong jing
  公墓: gong mu
  公仆: gong pu
  工伤: gong shang
  宫刑: gong xing
  苟安: gou an
  狗吃: gou chi
  狗蛋: gou dan
  狗洞: gou dong
  狗吠: gou fei
  狗粪: gou fen
  狗官: gou guan
  苟合: gou he
  狗急: gou ji
  够贱: gou jian
  勾结: gou jie
  狗精: gou jing
  勾栏: gou lan
  狗链: gou lian
  狗粮: gou liang
  狗命: gou ming
  狗盆: gou pen
  枸杞: gou qi
  苟且: gou qie
  苟全: gou quan
  狗日: gou ri
  狗肉: gou rou
  狗剩: gou sheng
  狗屎: gou shi
  狗舔: gou tian
  苟同: gou tong
  狗尾: gou wei
  狗心: gou xin
  狗熊: gou xiong
  狗血: gou xue
  狗眼: gou yan
  狗样: gou yang
  狗咬: gou yao
  勾引: gou yin
  狗油: gou you
  狗子: gou zi
  孤傲: gu ao
  孤单: gu dan
  孤独: gu du
  孤儿: gu er
  辜负: gu fu
  骨灰: gu hui
  孤立: gu li
  古墓: gu mu
  骨盆: gu pen
  故人: gu ren
  骨髓: gu sui
  故意: gu yi
  骨折: gu zhe
  棺材: guan cai
  关门: guan men
  棺木: guan mu
  关押: guan ya
  光棍: guang gun
  鬼魂: gui hun
  诡计: gui ji
  龟孙: gui sun
  归天: gui tian
  归西: gui xi
  跪下: gui xia
  诡异: gui yi
  鬼子: gui zi
  国耻: guo chi
  锅炉: guo lu
  过敏: guo min
  过期: guo qi
  过世: guo shi
  害虫: hai chong
  害人: hai ren
  害羞: hai xiu
  寒碜: han chen
  汉奸: han jian
  寒噤: han jin
  含泪: han lei
  寒心: han xin
  汗颜: han yan
  汗液: han ye
  含冤: han yuan
  好惨: hao can
  好吃: hao chi
  好蠢: hao chun
  好毒: hao du
  好烦: hao fan
  好坏: hao huai
  好贱: hao jian
  浩劫: hao jie
  好困: hao kun
  好懒: hao lan
  好累: hao lei
  好难: hao nan
  好穷: hao qiong
  好骚: hao sao
  好色: hao se
  好死: hao si
  耗子: hao zi
  核弹: he dan
  盒饭: he fan
  呵欠: he qian
  和尚: he shang
  喝药: he yao
  喝醉: he zui
  黑心: hei xin
  红烧: hong shao
  红薯: hong shu
  红颜祸水: hong yan huo shui
  红肿: hong zhong
  后患: hou huan
  后悔: hou hui
  猴急: hou ji
  喉结: hou jie
  猴精: hou jing
  后母: hou mu
  后事: hou shi
  喉炎: hou yan
  猴子: hou zi
  狐臭: hu chou
  胡搞: hu gao
  胡话: hu hua
  狐精: hu jing
  胡来: hu lai
  狐狸: hu li
  狐狸精: hu li jing
  葫芦: hu lu
  胡乱: hu luan
  狐媚: hu mei
  唬人: hu ren
  胡说: hu shuo
  胡思: hu si
  猢狲: hu sun
  糊涂: hu tu
  狐尾: hu wei
  胡想: hu xiang
  胡须: hu xu
  胡言: hu yan
  狐疑: hu yi
  忽悠: hu you
  胡诌: hu zhou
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
  蝗虫: huang chong
  黄疸: huang dan
  荒废: huang fei
  谎话: huang hua
  黄昏: huang hun
  皇军: huang jun
  黄连: huang lian
  荒凉: huang liang
  慌乱: huang luan
  荒漠: huang mo
  黄泉: huang quan
  黄色: huang se
  黄鳝: huang shan
  皇上: huang shang
  黄书: huang shu
  荒唐: huang tang
  黄图: huang tu
  谎言: huang yan
  黄油: huang you
  黄纸: huang zhi
  毁灭: hui mie
  晦气: hui qi
  毁容: hui rong
  灰心: hui xin
  混蛋: hun dan
  昏君: hun jun
  祸害: huo hai
  祸患: huo huan
  祸乱: huo luan
  祸水: huo shui
  火药: huo yao
  疾病: ji bing
  鸡蛋: ji dan
  饥渴: ji ke
  鸡肋: ji lei
  寂寞: ji mo
  继母: ji mu
  妓女: ji nü
  寄生: ji sheng
  鸡汤: ji tang
  鸡瘟: ji wen
  畸形: ji xing
  妓院: ji yuan
  假唱: jia chang
  家畜: jia chu
  假纯: jia chun
  钾肥: jia fei
  假话: jia hua
  假货: jia huo
  假冒: jia mao
  甲醛: jia quan
  假想: jia xiang
  假药: jia yao
  假孕: jia yun
  假正经: jia zheng jing
  煎熬: jian ao
  奸臣: jian chen
  减肥: jian fei
  奸情: jian qing
  贱人: jian ren
  奸细: jian xi
  监狱: jian yu
  僵化: jiang hua
  缰绳: jiang sheng
  僵尸: jiang shi
  僵硬: jiang ying
  酱油: jiang you
  骄傲: jiao ao
  叫春: jiao chun
  胶带: jiao dai
  交合: jiao he
  骄横: jiao heng
  叫花: jiao hua
  交欢: jiao huan
  焦急: jiao ji
  焦虑: jiao lü
  交配: jiao pei
  脚气: jiao qi
  交钱: jiao qian
  矫情: jiao qing
  娇弱: jiao ruo
  焦尸: jiao shi
  教唆: jiao suo
  绞痛: jiao tong
  交尾: jiao wei
  绞刑: jiao xing
  脚丫: jiao ya
  焦躁: jiao zao
  饺子: jiao zi
  戒严: jie yan
  禁毒: jin du
  金莲: jin lian
  近视眼: jin shi yan
  禁欲: jin yu
  精虫: jing chong
  惊恐: jing kong
  痉挛: jing luan
  经期: jing qi
  警犬: jing quan
  精神病: jing shen bing
  惊吓: jing xia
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
  苛刻: ke ke
  可怜: ke lian
  可惜: ke xi
  可笑: ke xiao
  可疑: ke yi
  空白: kong bai
  恐怖: kong bu
  空洞: kong dong
  恐吓: kong he
  空话: kong hua
  恐龙: kong long
  空难: kong nan
  空想: kong xiang
  空心: kong xin
  空虚: kong xu
  空余恨: kong yu hen
  口臭: kou chou
  苦力: ku li
  苦命: ku ming
  哭泣: ku qi
  枯萎: ku wei
  裤子: ku zi
  狂人: kuang ren
  傀儡: kui lei
  亏心: kui xin
  癞痢: lai li
  赖皮: lai pi
  赖人: lai ren
  来生: lai sheng
  来世: lai shi
  癞子: lai zi
  懒惰: lan duo
  滥情: lan qing
  烂人: lan ren
  阑尾: lan wei
  狼狈: lang bei
  浪费: lang fei
  狼藉: lang ji
  狼心: lang xin
  浪子: lang zi
  劳累: lao lei
  老鼠: lao shu
  牢狱: lao yu
  勒索: le suo
  雷管: lei guan
  泪痕: lei hen
  雷击: lei ji
  雷人: lei ren
  羸弱: lei ruo
  累死: lei si
  雷同: lei tong
  累赘: lei zhui
  冷淡: leng dan
  冷落: leng luo
  冷漠: leng mo
  冷清: leng qing
  冷笑: leng xiao
  冷血: leng xue
  罹患: li huan
  离婚: li hun
  痢疾: li ji
  戾气: li qi
  离世: li shi
  离异: li yi
  莲藕: lian ou
  凉了: liang le
  凉凉: liang liang
  潦倒: liao dao
  了结: liao jie
  撩人: liao ren
  聊骚: liao sao
  疗伤: liao shang
  獠牙: liao ya
  劣质: lie zhi
  淋病: lin bing
  临产: lin chan
  磷肥: lin fei
  鳞茎: lin jing
  吝啬: lin se
  临死: lin si
  淋浴: lin yu
  临终: lin zhong
  凌迟: ling chi
  零蛋: ling dan
  灵柩: ling jiu
  凌乱: ling luan
  陵墓: ling mu
  陵寝: ling qin
  凌辱: ling ru
  灵堂: ling tang
  灵位: ling wei
  陵园: ling yuan
  流产: liu chan
  流毒: liu du
  流感: liu gan
  刘海: liu hai
  流汗: liu han
  留级: liu ji
  流浪: liu lang
  流泪: liu lei
  榴莲: liu lian
  流落: liu luo
  流氓: liu mang
  流失: liu shi
  流亡: liu wang
  留校: liu xiao
  流血: liu xue
  流言: liu yan
  瘤子: liu zi
  聋人: long ren
  聋哑: long ya
  龙眼: long yan
  聋子: long zi
  漏洞: lou dong
  蝼蚁: lou yi
  路痴: lu chi
  卤蛋: lu dan
  卤鸡: lu ji
  路人: lu ren
  卤肉: lu rou
  乱伦: luan lun
  沦落: lun luo
  落败: luo bai
  落榜: luo bang
  裸奔: luo ben
  萝卜: luo bo
  落第: luo di
  落泪: luo lei
  萝莉: luo li
  裸露: luo lu
  落寞: luo mo
  落难: luo nan
  裸身: luo shen
  螺丝: luo si
  啰嗦: luo suo
  裸体: luo ti
  裸照: luo zhao
  骡子: luo zi
  屡败: lü bai
  驴脸: lü lian
  驴肉: lü rou
  驴子: lü zi
  麻袋: ma dai
  妈的: ma de
  麻烦: ma fan
  吗啡: ma fei
  麻风: ma feng
  马夫: ma fu
  麻花: ma hua
  麻将: ma jiang
  马脸: ma lian
  麻木: ma mu
  骂人: ma ren
  马桶: ma tong
  马戏: ma xi
  麻药: ma yao
  蚂蚁: ma yi
  麻疹: ma zhen
  麻子: ma zi
  卖身: mai shen
  卖艺: mai yi
  卖淫: mai yin
  埋葬: mai zang
  蛮横: man heng
  盲目: mang mu
  茫然: mang ran
  盲人: mang ren
  毛病: mao bing
  茅厕: mao ce
  毛虫: mao chong
  冒犯: mao fan
  茅房: mao fang
  冒失: mao shi
  毛线: mao xian
  冒烟: mao yan
  毛子: mao zi
  没本: mei ben
  没胆: mei dan
  没底: mei di
  梅毒: mei du
  霉菌: mei jun
  没脸: mei lian
  没路: mei lu
  没命: mei ming
  煤气: mei qi
  煤球: mei qiu
  媚俗: mei su
  媚药: mei yao
  没有: mei you
  霉运: mei yun
  没辙: mei zhe
  没种: mei zhong
  没祖: mei zu
  孟浪: meng lang
  蒙圈: meng quan
  蒙羞: meng xiu
  梦魇: meng yan
  梦遗: meng yi
  梦游: meng you
  迷路: mi lu
  迷茫: mi mang
  迷失: mi shi
  迷信: mi xin
  冥币: ming bi
  命短: ming duan
  冥婚: ming hun
  瞑目: ming mu
  魔鬼: mo gui
  磨叽: mo ji
  末路: mo lu
  没落: mo luo
  磨难: mo nan
  漠然: mo ran
  末日: mo ri
  陌生: mo sheng
  魔爪: mo zhao
  谋反: mou fan
  谋害: mou hai
  谋杀: mou sha
  墓碑: mu bei
  墓地: mu di
  木偶: mu ou
  墓穴: mu xue
  木鱼: mu yu
  墓园: mu yuan
  墓志铭: mu zhi ming
  母猪: mu zhu
  难产: nan chan
  难看: nan kan
  难听: nan ting
  难闻: nan wen
  泥鳅: ni qiu
  溺水: ni shui
  你死: ni si
  溺亡: ni wang
  逆子: ni zi
  孽子: nie zi
  牛犊: niu du
  牛粪: niu fen
  牛筋: niu jin
  牛郎: niu lang
  牛虻: niu meng
  牛腩: niu nan
  牛棚: niu peng
  牛肉: niu rou
  扭伤: niu shang
  牛屎: niu shi
  牛丸: niu wan
  牛尾: niu wei
  牛油: niu you
  牛子: niu zi
  脓包: nong bao
  农药: nong yao
  脓液: nong ye
  脓肿: nong zhong
  怄气: ou qi
  呕吐: ou tu
  判官: pan guan
  叛军: pan jun
  叛乱: pan luan
  叛逆: pan ni
  判死: pan si
  叛徒: pan tu
  判刑: pan xing
  胖猪: pang zhu
  胖子: pang zi
  赔本: pei ben
  赔偿: pei chang
  赔光: pei guang
  陪嫁: pei jia
  赔尽: pei jin
  陪客: pei ke
  赔了: pei le
  赔礼: pei li
  赔命: pei ming
  配偶: pei ou
  佩奇: pei qi
  赔钱: pei qian
  陪睡: pei shui
  赔死: pei si
  赔完: pei wan
  赔笑: pei xiao
  陪夜: pei ye
  配种: pei zhong
  碰瓷: peng ci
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
  凄惨: qi can
  欺君: qi jun
  凄厉: qi li
  凄凉: qi liang
  欺凌: qi ling
  欺骗: qi pian
  气人: qi ren
  歧视: qi shi
  浅薄: qian bo
  前夫: qian fu
  欠佳: qian jia
  前科: qian ke
  前妻: qian qi
  欠钱: qian qian
  前任: qian ren
  潜逃: qian tao
  欠债: qian zhai
  欠揍: qian zou
  强奸: qiang jian
  抢劫: qiang jie
  敲诈: qiao zha
  芹菜: qin cai
  侵犯: qin fan
  侵害: qin hai
  侵华: qin hua
  侵略: qin lüe
  禽兽: qin shou
  轻薄: qing bo
  情敌: qing di
  情妇: qing fu
  情郎: qing lang
  情人: qing ren
  轻生: qing sheng
  情欲: qing yu
  囚犯: qiu fan
  囚禁: qiu jin
  囚笼: qiu long
  求偶: qiu ou
  求死: qiu si
  囚徒: qiu tu
  蚯蚓: qiu yin
  丘疹: qiu zhen
  蛆虫: qu chong
  躯壳: qu qiao
  屈辱: qu ru
  去世: qu shi
  驱逐: qu zhu
  全完: quan wan
  缺德: que de
  缺钱: que qian
  缺心眼: que xin yan
  染病: ran bing
  人贩: ren fan
  认命: ren ming
  人肉: ren rou
  妊娠: ren shen
  认输: ren shu
  人亡: ren wang
  任性: ren xing
  人妖: ren yao
  人渣: ren zha
  乳房: ru fang
  乳晕: ru yun
  软蛋: ruan dan
  软饭: ruan fan
  软禁: ruan jin
  软弱: ruan ruo
  撒谎: sa huang
  丧命: sang ming
  丧生: sang sheng
  丧事: sang shi
  扫墓: sao mu
  扫兴: sao xing
  傻瓜: sha gua
  杀人: sha ren
  杀生: sha sheng
  沙哑: sha ya
  沙眼: sha yan
  傻子: sha zi
  疝气: shan qi
  上吊: shang diao
  伤寒: shang han
  伤亡: shang wang
  伤心: shang xin
  上瘾: shang yin
  烧饼: shao bing
  少德: shao de
  少妇: shao fu
  烧鸡: shao ji
  烧钱: shao qian
  烧伤: shao shang
  烧死: shao si
  烧香: shao xiang
  少心眼: shao xin yan
  烧纸: shao zhi
  蛇毒: she du
  蛇蝎: she xie
  神经: shen jing
  神经病: shen jing bing
  审判: shen pan
  身亡: shen wang
  肾虚: shen xu
  审讯: shen xun
  肾炎: shen yan
  呻吟: shen yin
  肾盂炎: shen yu yan
  深渊: shen yuan
  身孕: shen yun
  生病: sheng bing
  剩菜: sheng cai
  剩饭: sheng fan
  牲口: sheng kou
  生气: sheng qi
  生锈: sheng xiu
  剩余: sheng yu
  生猪: sheng zhu
  失败: shi bai
  失常: shi chang
  失传: shi chuan
  失聪: shi cong
  屎大: shi da
  屎蛋: shi dan
  失德: shi de
  施肥: shi fei
  屎干: shi gan
  尸骨: shi gu
  屎罐: shi guan
  尸骸: shi hai
  失和: shi he
  失衡: shi heng
  失火: shi huo
  屎激凌: shi ji ling
  失节: shi jie
  失禁: shi jin
  弑君: shi jun
  屎壳: shi ke
  失礼: shi li
  失恋: shi lian
  失灵: shi ling
  失落: shi luo
  失眠: shi mian
  失明: shi ming
  石墓: shi mu
  屎盆: shi pen
  屎如: shi ru
  屎山: shi shan
  失身: shi shen
  尸体: shi ti
  屎甜: shi tian
  失望: shi wang
  屎味: shi wei
  屎香: shi xiang
  失效: shi xiao
  失信: shi xin
  失学: shi xue
  失业: shi ye
  失忆: shi yi
  湿疹: shi zhen
  屎真香: shi zhen xiang
  虱子: shi zi
  失踪: shi zong
  受气: shou qi
  寿衣: shou yi
  受罪: shou zui
  鼠辈: shu bei
  输光: shu guang
  输了: shu le
  输钱: shu qian
  赎身: shu shen
  输血: shu xue
  输液: shu ye
  鼠疫: shu yi
  水货: shui huo
  思春: si chun
  死缓: si huan
  死绝: si jue
  死了: si le
  死路: si lu
  死难: si nan
  死期: si qi
  私情: si qing
  死囚: si qiu
  死人: si ren
  死神: si shen
  私生: si sheng
  死尸: si shi
  私通: si tong
  死亡: si wang
  死心: si xin
  死刑: si xing
  死讯: si xun
  死因: si yin
  私欲: si yu
  死者: si zhe
  死猪: si zhu
  送殡: song bin
  松弛: song chi
  送饭: song fan
  送客: song ke
  送礼: song li
  送命: song ming
  送钱: song qian
  送人: song ren
  松鼠: song shu
  送死: song si
  怂恿: song yong
  送葬: song zang
  送终: song zhong
  送走: song zou
  宿命: su ming
  俗气: su qi
  俗人: su ren
  随便: sui bian
  碎尸: sui shi
  损害: sun hai
  损坏: sun huai
  损人: sun ren
  损伤: sun shang
  损友: sun you
  孙子: sun zi
  索命: suo ming
  太监: tai jian
  贪财: tan cai
  贪吃: tan chi
  贪官: tan guan
  弹劾: tan he
  瘫痪: tan huan
  探监: tan jian
  贪婪: tan lan
  贪墨: tan mo
  叹气: tan qi
  贪钱: tan qian
  贪生: tan sheng
  贪玩: tan wan
  贪污: tan wu
  叹息: tan xi
  贪心: tan xin
  痰液: tan ye
  痰盂: tan yu
  糖精: tang jing
  螳螂: tang lang
  糖尿: tang niao
  唐僧: tang seng
  烫伤: tang shang
  唐突: tang tu
  汤药: tang yao
  逃兵: tao bing
  逃犯: tao fan
  掏粪: tao fen
  套路: tao lu
  逃命: tao ming
  逃难: tao nan
  淘汰: tao tai
  逃亡: tao wang
  讨嫌: tao xian
  逃学: tao xue
  讨厌: tao yan
  逃逸: tao yi
  疼痛: teng tong
  添堵: tian du
  填房: tian fang
  天花: tian hua
  田鸡: tian ji
  添乱: tian luan
  田螺: tian luo
  天谴: tian qian
  田鼠: tian shu
  天灾: tian zai
  痛风: tong feng
  通奸: tong jian
  痛经: tong jing
  痛苦: tong ku
  痛心: tong xin
  偷窃: tou qie
  偷情: tou qing
  屠刀: tu dao
  荼毒: tu du
  土匪: tu fei
  土气: tu qi
  徒刑: tu xing
  吐血: tu xue
  秃子: tu zi
  拖延: tuo yan
  脱衣: tuo yi
  完蛋: wan dan
  挽歌: wan ge
  完结: wan jie
  完了: wan le
  挽联: wan lian
  玩命: wan ming
  玩偶: wan ou
  晚期: wan qi
  万死: wan si
  惋惜: wan xi
  玩笑: wan xiao
  王八: wang ba
  忘本: wang ben
  忘恩: wang en
  亡国: wang guo
  亡魂: wang hun
  亡灵: wang ling
  亡命: wang ming
  枉然: wang ran
  往生: wang sheng
  妄想: wang xiang
  王致和: wang zhi he
  胃癌: wei ai
  慰安: wei an
  胃病: wei bing
  未成: wei cheng
  违法: wei fa
  违反: wei fan
  伟哥: wei ge
  危害: wei hai
  未婚: wei hun
  危机: wei ji
  味精: wei jing
  伪军: wei jun
  伪君子: wei jun zi
  为难: wei nan
  尾气: wei qi
  微弱: wei ruo
  伪善: wei shan
  卫生: wei sheng
  未遂: wei sui
  猥琐: wei suo
  胃痛: wei tong
  危亡: wei wang
  危险: wei xian
  猥亵: wei xie
  违心: wei xin
  维修: wei xiu
  胃炎: wei yan
  喂药: wei yao
  胃液: wei ye
  违约: wei yue
  伪造: wei zao
  喂猪: wei zhu
  蚊虫: wen chong
  瘟鸡: wen ji
  紊乱: wen luan
  文弱: wen ruo
  瘟神: wen shen
  蚊香: wen xiang
  瘟疫: wen yi
  蚊蝇: wen ying
  瘟猪: wen zhu
  蚊子: wen zi
  窝囊: wo nang
  无常: wu chang
  无耻: wu chi
  无胆: wu dan
  诬告: wu gao
  无关: wu guan
  乌龟: wu gui
  无恒: wu heng
  污秽: wu hui
  无赖: wu lai
  无脸: wu lian
  无聊: wu liao
  无路: wu lu
  无梦: wu meng
  无母: wu mu
  无期: wu qi
  无权: wu quan
  污染: wu ran
  侮辱: wu ru
  污水: wu shui
  诬陷: wu xian
  乌鸦: wu ya
  无友人: wu you ren
  乌云: wu yun
  无助: wu zhu
  污浊: wu zhuo
  无宗: wu zong
  吸毒: xi du
  稀烂: xi lan
  牺牲: xi sheng
  吸烟: xi yan
  狭隘: xia ai
  下场: xia chang
  瑕疵: xia ci
  下蛋: xia dan
  下毒: xia du
  下海: xia hai
  瞎话: xia hua
  下嫁: xia jia
  下贱: xia jian
  下降: xia jiang
  下课: xia ke
  下流: xia liu
  吓人: xia ren
  下身: xia shen
  瞎说: xia shuo
  吓死: xia si
  下台: xia tai
  瞎想: xia xiang
  下药: xia yao
  下野: xia ye
  下狱: xia yu
  瞎子: xia zi
  下作: xia zuo
  嫌弃: xian qi
  嫌疑: xian yi
  咸鱼: xian yu
  香肠: xiang chang
  相克: xiang ke
  想死: xiang si
  像猪: xiang zhu
  笑柄: xiao bing
  小肠: xiao chang
  消沉: xiao chen
  哮喘: xiao chuan
  消毒: xiao du
  小贩: xiao fan
  笑话: xiao hua
  销毁: xiao hui
  消极: xiao ji
  小姐: xiao jie
  小气: xiao qi
  小人: xiao ren
  小三: xiao san
  消失: xiao shi
  消亡: xiao wang
  小心眼: xiao xin yan
  消炎: xiao yan
  宵夜: xiao ye
  小姨子: xiao yi zi
  消肿: xiao zhong
  小猪: xiao zhu
  懈怠: xie dai
  亵渎: xie du
  邪恶: xie e
  泄愤: xie fen
  邪门: xie men
  谢幕: xie mu
  邪念: xie nian
  泄气: xie qi
  谢世: xie shi
  斜眼: xie yan
  泻药: xie yao
  蝎子: xie zi
  心烦: xin fan
  心肝: xin gan
  心肌: xin ji
  心碎: xin sui
  心痛: xin tong
  心虚: xin xu
  性病: xing bing
  刑场: xing chang
  行贿: xing hui
  性交: xing jiao
  刑期: xing qi
  行刑: xing xing
  性欲: xing yu
  凶案: xiong an
  凶残: xiong can
  熊孩: xiong hai
  凶悍: xiong han
  凶狠: xiong hen
  凶猛: xiong meng
  胸脯: xiong pu
  凶器: xiong qi
  凶神: xiong shen
  熊市: xiong shi
  凶手: xiong shou
  胸痛: xiong tong
  凶险: xiong xian
  凶相: xiong xiang
  熊样: xiong yang
  凶兆: xiong zhao
  羞耻: xiu chi
  休克: xiu ke
  虚度: xu du
  虚幻: xu huan
  虚假: xu jia
  虚荣: xu rong
  虚弱: xu ruo
  虚妄: xu wang
  虚伪: xu wei
  续弦: xu xian
  血案: xue an
  血海: xue hai
  血汗: xue han
  血痕: xue hen
  学坏: xue huai
  血迹: xue ji
  血浆: xue jiang
  血泪: xue lei
  血肉: xue rou
  削弱: xue ruo
  血糖: xue tang
  血腥: xue xing
  血压: xue ya
  血液: xue ye
  寻死: xun si
  哑巴: ya ba
  压抑: ya yi
  眼病: yan bing
  腌菜: yan cai
  烟囱: yan cong
  厌烦: yan fan
  阉割: yan ge
  烟灰: yan hui
  眼泪: yan lei
  阎罗: yan luo
  淹没: yan mo
  咽气: yan qi
  阉人: yan ren
  厌世: yan shi
  阎王: yan wang
  眼瞎: yan xia
  严刑: yan xing
  厌学: yan xue
  烟瘾: yan yin
  艳遇: yan yu
  艳照: yan zhao
  炎症: yan zheng
  洋葱: yang cong
  羊癫疯: yang dian feng
  养毒: yang du
  羊羔: yang gao
  阳具: yang ju
  羊肉: yang rou
  阳痿: yang wei
  洋相: yang xiang
  洋芋: yang yu
  养猪: yang zhu
  要饭: yao fan
  妖怪: yao guai
  要害: yao hai
  妖精: yao jing
  要命: yao ming
  妖魔: yao mo
  妖气: yao qi
  要钱: yao qian
  妖人: yao ren
  要死: yao si
  腰痛: yao tong
  药丸: yao wan
  夭亡: yao wang
  谣言: yao yan
  徭役: yao yi
  腰斩: yao zhan
  夭折: yao zhe
  窑子: yao zi
  野菜: ye cai
  野合: ye he
  野鸡: ye ji
  夜郎: ye lang
  野蛮: ye man
  野人: ye ren
  腋下: ye xia
  夜香: ye xiang
  野心: ye xin
  野鸭: ye ya
  野种: ye zhong
  野猪: ye zhu
  疫病: yi bing
  遗产: yi chan
  异常: yi chang
  遗骸: yi hai
  遗憾: yi han
  遗恨: yi hen
  遗精: yi jing
  异类: yi lei
  遗弃: yi qi
  疫情: yi qing
  遗容: yi rong
  遗失: yi shi
  遗书: yi shu
  遗孀: yi shuang
  易碎: yi sui
  遗体: yi ti
  遗忘: yi wang
  异味: yi wei
  遗像: yi xiang
  疑心: yi xin
  遗言: yi yan
  意淫: yi yin
  抑郁: yi yu
  医院: yi yuan
  易孕: yi yun
  遗照: yi zhao
  遗址: yi zhi
  遗嘱: yi zhu
  阴暗: yin an
  引产: yin chan
  阴沉: yin chen
  淫虫: yin chong
  阴唇: yin chun
  淫荡: yin dang
  阴道: yin dao
  阴蒂: yin di
  阴毒: yin du
  阴风: yin feng
  淫妇: yin fu
  阴寒: yin han
  饮恨: yin hen
  隐患: yin huan
  淫秽: yin hui
  阴魂: yin hun
  阴间: yin jian
  阴茎: yin jing
  淫乐: yin le
  淫乱: yin luan
  隐瞒: yin man
  淫魔: yin mo
  阴谋: yin mou
  淫念: yin nian
  阴气: yin qi
  阴人: yin ren
  阴柔: yin rou
  阴森: yin sen
  淫书: yin shu
  淫水: yin shui
  阴司: yin si
  阴损: yin sun
  阴天: yin tian
  隐痛: yin tong
  淫威: yin wei
  阴险: yin xian
  淫笑: yin xiao
  淫心: yin xin
  阴虚: yin xu
  阴阳: yin yang
  淫液: yin ye
  阴影: yin ying
  引诱: yin you
  淫欲: yin yu
  阴云: yin yun
  婴灵: ying ling
  庸才: yong cai
  庸人: yong ren
  庸俗: yong su
  庸医: yong yi
  有病: you bing
  有毒: you du
  幽灵: you ling
  油腻: you ni
  忧伤: you shang
  蚰蜒: you yan
  忧郁: you yu
  幽怨: you yuan
  幼稚: you zhi
  愚笨: yu ben
  愚蠢: yu chun
  鱼刺: yu ci
  迂腐: yu fu
  遇害: yu hai
  鱼鳞: yu lin
  愚昧: yu mei
  郁闷: yu men
  遇难: yu nan
  欲念: yu nian
  愚人: yu ren
  鱼肉: yu rou
  鱼丸: yu wan
  欲望: yu wang
  鱼腥: yu xing
  淤血: yu xue
  余震: yu zhen
  冤案: yuan an
  怨毒: yuan du
  怨妇: yuan fu
  怨恨: yuan hen
  圆滑: yuan hua
  冤魂: yuan hun
  圆寂: yuan ji
  冤家: yuan jia
  圆脸: yuan lian
  怨念: yuan nian
  怨气: yuan qi
  冤情: yuan qing
  猿人: yuan ren
  冤死: yuan si
  冤枉: yuan wang
  元凶: yuan xiong
  怨言: yuan yan
  冤狱: yuan yu
  冤种: yuan zhong
  月饼: yue bing
  岳父: yue fu
  月经: yue jing
  岳母: yue mu
  月事: yue shi
  越狱: yue yu
  晕倒: yun dao
  孕妇: yun fu
  陨落: yun luo
  灾难: zai nan
  灾星: zai xing
  赃官: zang guan
  脏话: zang hua
  葬礼: zang li
  脏乱: zang luan
  早产: zao chan
  造反: zao fan
  糟糕: zao gao
  早恋: zao lian
  早死: zao si
  早亡: zao wang
  早泄: zao xie
  憎恨: zeng hen
  渣男: zha nan
  诈骗: zha pian
  炸药: zha yao
  债主: zhai zhu
  战犯: zhan fan
  战俘: zhan fu
  丈夫: zhang fu
  蟑螂: zhang lang
  胀气: zhang qi
  丈人: zhang ren
  张扬: zhang yang
  招娣: zhao di
  招妓: zhao ji
  照镜子: zhao jing zi
  肇事: zhao shi
  找死: zhao si
  折寿: zhe shou
  真笨: zhen ben
  真惨: zhen can
  真蠢: zhen chun
  真烦: zhen fan
  真坏: zhen huai
  真贱: zhen jian
  真穷: zhen qiong
  真骚: zhen sao
  阵痛: zhen tong
  阵亡: zhen wang
  针眼: zhen yan
  真遗憾: zhen yi han
  狰狞: zheng ning
  整容: zheng rong
  痔疮: zhi chuang
  致命: zhi ming
  窒息: zhi xi
  智障: zhi zhang
  重病: zhong bing
  中弹: zhong dan
  中毒: zhong du
  重犯: zhong fan
  中风: zhong feng
  终结: zhong jie
  肿瘤: zhong liu
  重伤: zhong shang
  肿痛: zhong tong
  重症: zhong zheng
  终止: zhong zhi
  种猪: zhong zhu
  皱眉: zhou mei
  咒人: zhou ren
  皱纹: zhou wen
  咒语: zhou yu
  咒怨: zhou yuan
  猪肠: zhu chang
  蛀虫: zhu chong
  猪肚: zhu du
  主犯: zhu fan
  猪肺: zhu fei
  猪肝: zhu gan
  猪哥: zhu ge
  猪倌: zhu guan
  猪精: zhu jing
  猪圈: zhu juan
  猪脸: zhu lian
  猪笼: zhu long
  猪妹: zhu mei
  猪脑: zhu nao
  猪佩奇: zhu pei qi
  猪棚: zhu peng
  猪肉: zhu rou
  侏儒: zhu ru
  猪食: zhu shi
  猪头: zhu tou
  蛛网: zhu wang
  猪尾: zhu wei
  猪瘟: zhu wen
  猪心: zhu xin
  猪血: zhu xue
  蛀牙: zhu ya
  猪样: zhu yang
  猪腰: zhu yao
  猪一群: zhu yi qun
  猪油: zhu you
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

# A full name must not sound like one of these harmless words: 史优 is heard as 石油.
everydayWords:
  安检: an jian
  案例: an li
  安慰: an wei
  白糖: bai tang
  白纸: bai zhi
  保安: bao an
  报名: bao ming
  包容: bao rong
  保卫: bao wei
  报销: bao xiao
  保修: bao xiu
  包月: bao yue
  抱枕: bao zhen
  壁画: bi hua
  比例: bi li
  毕业: bi ye
  便利: bian li
  菜单: cai dan
  菜园: cai yuan
  草地: cao di
  草原: cao yuan
  柴油: chai you
  长城: chang cheng
  常温: chang wen
  车厢: che xiang
  车轴: che zhou
  晨会: chen hui
  衬衫: chen shan
  衬衣: chen yi
  乘客: cheng ke
  程序: cheng xu
  成语: cheng yu
  吃惊: chi jing
  出汗: chu han
  代理: dai li
  代言: dai yan
  登录: deng lu
  钓鱼: diao yu
  订单: ding dan
  定位: ding wei
  东风: dong feng
  动画: dong hua
  度假: du jia
  段落: duan luo
  短信: duan xin
  反思: fan si
  饭堂: fan tang
  繁衍: fan yan
  翻译: fan yi
  反应: fan ying
  方案: fang an
  方程: fang cheng
  房东: fang dong
  房价: fang jia
  放心: fang xin
  方言: fang yan
  风景: feng jing
  风扇: feng shan
  风筝: feng zheng
  附件: fu jian
  复习: fu xi
  复制: fu zhi
  干杯: gan bei
  甘蔗: gan zhe
  高粱: gao liang
  高温: gao wen
  高压: gao ya
  公安: gong an
  公路: gong lu
  公式: gong shi
  恭喜: gong xi
  公园: gong yuan
  工资: gong zi
  股东: gu dong
  古井: gu jing
  股民: gu min
  管家: guan jia
  冠军: guan jun
  官司: guan si
  锅底: guo di
  国徽: guo hui
  过年: guo nian
  果园: guo yuan
  果汁: guo zhi
  寒假: han jia
  函数: han shu
  韩语: han yu
  好奇: hao qi
  好听: hao ting
  好玩: hao wan
  好心: hao xin
  合肥: he fei
  核桃: he tao
  合同: he tong
  合影: he ying
  盒子: he zi
  红糖: hong tang
  红叶: hong ye
  化肥: hua fei
  花生: hua sheng
  花园: hua yuan
  皇帝: huang di
  黄金: huang jin
  黄芪: huang qi
  皇位: huang wei
  黄鱼: huang yu
  火箭: huo jian
  火星: huo xing
  假钞: jia chao
  假如: jia ru
  驾照: jia zhao
  简历: jian li
  奖金: jiang jin
  将军: jiang jun
  教育: jiao yu
  金融: jin rong
  金属: jin shu
  进修: jin xiu
  科研: ke yan
  空军: kong jun
  空运: kong yun
  篮球: lan qiu
  雷雨: lei yu
  冷饮: leng yin
  理解: li jie
  沥青: li qing
  例如: li ru
  利润: li run
  利息: li xi
  理想: li xiang
  理由: li you
  鲤鱼: li yu
  例子: li zi
  粮食: liang shi
  凉爽: liang shuang
  凉席: liang xi
  粮油: liang you
  邻里: lin li
  林业: lin ye
  流程: liu cheng
  榴弹: liu dan
  流量: liu liang
  留下: liu xia
  流星: liu xing
  龙虾: long xia
  芦荟: lu hui
  芦苇: lu wei
  录音: lu yin
  路由: lu you
  螺纹: luo wen
  螺旋: luo xuan
  律师: lü shi
  旅行: lü xing
  旅游: lü you
  马力: ma li
  马路: ma lu
  毛巾: mao jin
  毛衣: mao yi
  煤炭: mei tan
  盟主: meng zhu
  米饭: mi fan
  农民: nong min
  盘子: pan zi
  朋友: peng you
  葡萄: pu tao
  企业: qi ye
  妻子: qi zi
  签名: qian ming
  签证: qian zheng
  亲爱: qin ai
  亲戚: qin qi
  寝室: qin shi
  球员: qiu yuan
  权限: quan xian
  人烟: ren yan
  软件: ruan jian
  鲨鱼: sha yu
  上衣: shang yi
  少爷: shao ye
  审核: shen he
  申请: shen qing
  绅士: shen shi
  士兵: shi bing
  师范: shi fan
  诗歌: shi ge
  石灰: shi hui
  尸检: shi jian
  时尚: shi shang
  食堂: shi tang
  实习: shi xi
  食盐: shi yan
  石油: shi you
  送行: song xing
  肃静: su jing
  酥油: su you
  谈话: tan hua
  弹琴: tan qin
  汤圆: tang yuan
  淘气: tao qi
  桃子: tao zi
  甜食: tian shi
  同学: tong xue
  通知: tong zhi
  图案: tu an
  图书: tu shu
  完成: wan cheng
  玩意: wan yi
  王妃: wang fei
  网页: wang ye
  网易: wang yi
  网友: wang you
  网站: wang zhan
  卫视: wei shi
  卫浴: wei yu
  位置: wei zhi
  文件: wen jian
  午餐: wu can
  五花: wu hua
  武侠: wu xia
  物业: wu ye
  下凡: xia fan
  下棋: xia qi
  下雪: xia xue
  香精: xiang jing
  香烟: xiang yan
  消息: xiao xi
  小鱼: xiao yu
  校园: xiao yuan
  协议: xie yi
  信息: xin xi
  行李: xing li
  姓名: xing ming
  星座: xing zuo
  胸围: xiong wei
  许愿: xu yuan
  学历: xue li
  学生: xue sheng
  学位: xue wei
  靴子: xue zi
  眼睛: yan jing
  演员: yan yuan
  胭脂: yan zhi
  氧气: yang qi
  腰带: yao dai
  液晶: ye jing
  夜市: ye shi
  业余: ye yu
  椰子: ye zi
  衣服: yi fu
  疫苗: yi miao
  医生: yi sheng
  银行: yin hang
  音响: yin xiang
  音乐: yin yue
  邮件: you jian
  油漆: you qi
  游戏: you xi
  邮箱: you xiang
  游泳: you yong
  瑜伽: yu jia
  娱乐: yu le
  鱼苗: yu miao
  鱼汤: yu tang
  语文: yu wen
  圆圈: yuan quan
  圆心: yuan xin
  原因: yuan yin
  原油: yuan you
  院子: yuan zi
  约会: yue hui
  月薪: yue xin
  增加: zeng jia
  增援: zeng yuan
  宅子: zhai zi
  账目: zhang mu
  帐篷: zhang peng
  涨停: zhang ting
  章鱼: zhang yu
  照明: zhao ming
  招生: zhao sheng
  沼泽: zhao ze
  珍珠: zhen zhu
  蒸笼: zheng long
  证明: zheng ming
  政治: zheng zhi
  中心: zhong xin
  中央: zhong yang
  中药: zhong yao
  周末: zhou mo
  周易: zhou yi
  注册: zhu ce
  主持: zhu chi
  助理: zhu li
  注销: zhu xiao
  注意: zhu yi
  住院: zhu yuan
  竹子: zhu zi
  装修: zhuang xiu
  座位: zuo wei
  作文: zuo wen
  作业: zuo ye

# A surname that sounds like a negation must not precede the sound of a quality (吴德 is heard as
# 无德), or a given name that ends in the character of one (梅大成).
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
  秉: bing
  才: cai
  诚: cheng
  成: cheng
  德: de
  恩: en
  法: fa
  福: fu
  光: guang
  好: hao
  和: he
  后: hou
  怀: huai
  慧: hui
  继: ji
  家: jia
  建: jian
  洁: jie
  敬: jing
  康: kang
  可: ke
  乐: le
  礼: li
  良: liang
  令: ling
  美: mei
  名: ming
  能: neng
  念: nian
  宁: ning
  盼: pan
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
  新: xin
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
  安嘉和: an jia he
  安禄山: an lu shan
  鳌拜: ao bai
  蔡京: cai jing
  曹锟: cao kun
  曹爽: cao shuang
  陈公博: chen gong bo
  陈世美: chen shi mei
  慈禧: ci xi
  董贤: dong xian
  董卓: dong zhuo
  范进: fan jin
  高俅: gao qiu
  高纬: gao wei
  高洋: gao yang
  高湛: gao zhan
  公孙止: gong sun zhi
  顾秉谦: gu bing qian
  郭开: guo kai
  和珅: he shen
  侯景: hou jing
  胡长清: hu chang qing
  桓玄: huan xuan
  黄皓: huang hao
  黄世仁: huang shi ren
  黄文炳: huang wen bing
  贾充: jia chong
  贾环: jia huan
  贾南风: jia nan feng
  贾蓉: jia rong
  贾瑞: jia rui
  贾似道: jia si dao
  江彬: jiang bin
  江青: jiang qing
  康敏: kang min
  康生: kang sheng
  来俊臣: lai jun chen
  李莲英: li lian ying
  李林甫: li lin fu
  梁冀: liang ji
  刘瑾: liu jin
  刘青山: liu qing shan
  刘禅: liu shan
  刘豫: liu yu
  卢杞: lu qi
  陆谦: lu qian
  吕布: lü bu
  马谡: ma su
  万俟卨: mo qi xie
  慕容复: mu rong fu
  欧阳锋: ou yang feng
  欧阳克: ou yang ke
  潘金莲: pan jin lian
  潘仁美: pan ren mei
  钱宁: qian ning
  秦桧: qin hui
  秦可卿: qin ke qing
  商纣: shang zhou
  石敬瑭: shi jing tang
  史弥远: shi mi yuan
  史思明: shi si ming
  孙皓: sun hao
  孙秀: sun xiu
  童贯: tong guan
  汪伯彦: wang bo yan
  王洪文: wang hong wen
  汪精卫: wang jing wei
  王莽: wang mang
  汪兆铭: wang zhao ming
  王振: wang zhen
  汪直: wang zhi
  魏忠贤: wei zhong xian
  吴三桂: wu san gui
  吴曦: wu xi
  西门庆: xi men qing
  夏桀: xia jie
  薛蟠: xue pan
  严世蕃: yan shi fan
  严嵩: yan song
  杨广: yang guang
  杨国忠: yang guo zhong
  杨康: yang kang
  姚文元: yao wen yuan
  易牙: yi ya
  尹志平: yin zhi ping
  袁世凯: yuan shi kai
  袁术: yuan shu
  岳不群: yue bu qun
  张邦昌: zhang bang chang
  张俊: zhang jun
  张啸林: zhang xiao lin
  张勋: zhang xun
  张易之: zhang yi zhi
  赵高: zhao gao
  赵志敬: zhao zhi jing
  周佛海: zhou fo hai
  周兴: zhou xing
  周永康: zhou yong kang
  周芷若: zhou zhi ruo
  朱温: zhu wen

# A full name must not be one of these, though it may sound the same: famous people and characters,
# and names that are unfortunate only as written here (梅影 is read as 没影, but 梅瑛 is fine).
exactNames:
  - 白孝文
  - 陈赫
  - 陈坤
  - 陈晓
  - 陈毅
  - 陈子昂
  - 邓超
  - 杜海涛
  - 杜牧之
  - 范伟
  - 关羽
  - 郭嘉
  - 郭靖
  - 何洁
  - 胡歌
  - 黄磊
  - 黄轩
  - 贾博
  - 贾博渊
  - 贾玲
  - 贾素心
  - 贾贤
  - 贾想容
  - 江疏影
  - 姜维
  - 蒋欣
  - 金晨
  - 康熙
  - 雷锋
  - 李安
  - 李晨
  - 李健
  - 李靖
  - 李宁
  - 李鹏
  - 李沁
  - 李煜
  - 李渊
  - 林丹
  - 刘昊然
  - 刘恒
  - 刘启
  - 刘若英
  - 刘涛
  - 刘雯
  - 刘秀
  - 刘烨
  - 刘裕
  - 刘宇宁
  - 陆毅
  - 马超
  - 马云
  - 梅日新
  - 梅容
  - 梅榕
  - 梅宛
  - 梅婉
  - 梅修
  - 梅影
  - 梅颖
  - 孟浩然
  - 欧阳修
  - 乔峰
  - 秦昊
  - 秦岚
  - 沈腾
  - 史扶摇
  - 史鸢
  - 司马懿
  - 司马昭
  - 宋佳
  - 苏洵
  - 孙楠
  - 唐嫣
  - 王菲
  - 汪峰
  - 汪涵
  - 王凯
  - 王维
  - 王毅
  - 王源
  - 卫青
  - 吴磊
  - 吴想容
  - 吴佑
  - 项羽
  - 萧峰
  - 谢娜
  - 许嵩
  - 徐峥
  - 杨澜
  - 杨素
  - 杨万里
  - 杨修
  - 杨洋
  - 杨颖
  - 姚晨
  - 姚明
  - 于谦
  - 袁泉
  - 岳飞
  - 岳灵珊
  - 岳云
  - 张飞
  - 张翰
  - 张衡
  - 张杰
  - 张骞
  - 张旭
  - 赵敏
  - 赵薇
  - 赵云
  - 周瑜
  - 朱大成
  - 朱丹
  - 朱棣
  - 诸葛瑾
  - 诸葛亮
  - 朱婷
