# Corrections to OpenCC's conversion to the traditional script (Taiwan), as simplified: traditional.
# A single character sets a default, and a longer phrase takes precedence over a shorter one.
# Within an entry, its own surname replaces the default. A phrase that concerns one entry belongs in
# that entry's traditionalOverrides.

# Variants: one form throughout, where OpenCC alternates or picks a rare one.
布: 布
占: 占
叹: 嘆
娘: 娘
恤: 恤
挨: 挨
念: 念
背: 背
席: 席
弦: 弦
夫: 夫
困: 困
毁: 毀
喂: 餵
溪: 溪
秘: 祕
胄: 胄
埙: 塤
账: 帳
欲: 欲
暅: 暅
家具: 家具
扎根: 扎根
身份: 身分

# The other form (鹹, 摺, 麵, 儘, 几) occurs nowhere in the content.
咸: 咸
折: 折
面: 面
尽: 盡
几: 幾

# 于: 於 as a preposition, also before 姓书 and 姓氏; 于 in names.
于: 於
于姓书: 於姓書
于姓氏: 於姓氏
于阗: 于闐
、于、: 、于、
树洛于: 樹洛于
仲于陛: 仲于陛
雒于仁: 雒于仁

# 后: 後 for "after"; 后 for a sovereign or consort.
后: 後
之后姓: 之後姓
以后姓: 以後姓
之后氏: 之後氏
以后氏: 以後氏
王后裔: 王後裔
皇后: 皇后
太后: 太后
王后: 王后
称天后: 稱天后
吕后: 呂后
让武后: 讓武后
韦后: 韋后
风后: 風后
后稷: 后稷
后羿: 后羿
后土: 后土
后妃: 后妃
的后族: 的后族
等后族: 等后族

# 里: 裡 for "inside"; 里 for a distance or a neighbourhood, and in names.
书里: 書裡
书里姓: 書裡姓
》里: 》裡
古本里: 古本裡
州里: 州裡
地道里: 地道裡
门神里: 門神裡
岸里社: 岸裡社
万里: 萬里
记里鼓: 記里鼓
秘书里: 祕書里
高阳里: 高陽里
西豪里: 西豪里
鲁里: 魯里
黎里: 黎里
车里: 車里
拔里: 拔里
胡里改: 胡里改
赫舍里: 赫舍里
倚里: 倚里
绮里: 綺里

# 干: 干 in most names; 幹 for ability or action; 乾 for "dry".
干: 干
才干: 才幹
能干: 能幹
干练: 幹練
干略: 幹略
自己干: 自己幹
愿意干: 願意幹
谁干: 誰幹
干不出: 幹不出
蒋干: 蔣幹
子干: 子幹
干净: 乾淨
自干: 自乾
肉干: 肉乾

# 云: 雲, except in two Xianbei surnames.
云: 雲
牒云: 牒云
是云氏: 是云氏

# 余: 余 in names and for "I".
余马首: 余馬首
应余: 應余
顾余侯: 顧余侯

# 范: 范 as a surname or place; 範 for "model", and in most given names.
范: 范
典范: 典範
模范: 模範
规范: 規範
师范: 師範
范例: 範例
母范: 母範
雅范: 雅範
洪范: 洪範
彦范: 彥範
希范: 希範
景范: 景範
帅范: 帥範
轩辕范: 軒轅範
续范亭: 續範亭

# 岳: 嶽 only for the sacred mountains. The title 四岳 is the origin of the surname.
岳: 岳
五岳: 五嶽
北岳: 北嶽
泰岳: 泰嶽

# 征: 征 for a campaign; 徵 for a summons, a levy or a sign, and in names.
征: 征
征召: 徵召
征聘: 徵聘
征辟: 徵辟
征求: 徵求
征用: 徵用
征调: 徵調
征发: 徵發
征税: 徵稅
征书: 徵書
被征为: 被徵為
征人挖: 徵人挖
五征辞: 五徵辭
缓征: 緩徵
起征: 起徵
催征: 催徵
加征: 加徵
象征: 象徵
魏征: 魏徵
理征: 理徵
董征: 董徵
征舒: 徵舒
干征师: 干徵師
陆征祥: 陸徵祥
仪征: 儀徵

# 发: 發, where OpenCC reads "hair".
发明: 發明
发往: 發往
生发: 生發

# 历: 曆 for a calendar; 歷 for "pass through".
历法: 曆法
历算: 曆算
律历: 律曆
日历: 日曆
司历: 司曆
授历: 授曆
造历: 造曆
改历: 改曆
残历: 殘曆
一历推: 一曆推
历经: 歷經

# 谷: 谷 for a valley; 穀 for grain, and in names derived from it.
谷: 谷
五谷: 五穀
百谷: 百穀
禾谷: 禾穀
野谷: 野穀
新谷: 新穀
积谷: 積穀
保谷: 保穀
半谷: 半穀
谷物: 穀物
谷粒: 穀粒
谷贱: 穀賤
谷贵: 穀貴
是谷子: 是穀子
谷雨: 穀雨
谷城: 穀城
阳谷: 陽穀
陶谷: 陶穀

# 丑: 醜 for "ugly", and in two names.
丑: 丑
奇丑: 奇醜
极丑: 極醜
长得丑: 長得醜
丑恶: 醜惡
丑奴: 醜奴
魏丑夫: 魏醜夫

# 斗: 斗 for the measure; 鬥 for "fight"; 鬭 for the Chu family.
斗: 斗
战斗: 戰鬥
搏斗: 搏鬥
争斗: 爭鬥
虎斗: 虎鬥
不斗: 不鬥
斗殴: 鬥毆
斗力: 鬥力
斗椒: 鬭椒
斗缗: 鬭緡
斗克: 鬭克

# 郁: 郁 in most names.
郁: 郁
郁林: 鬱林
郁律: 鬱律

# 游: 游 in names and for swimming; 遊 for travel or play.
少游: 少游
游夏: 游夏
游于艺: 游於藝
悠然游: 悠然游
游戏: 遊戲
游龙门: 遊龍門

# 朴: 朴 in a list of surnames; the word 朴素 is also the name of a figure.
罗、朴: 羅、朴
装束朴素: 裝束樸素

# 党: the Tanguts and the figures of the Qiang line keep 党.
党项: 党項
党进: 党進
党怀英: 党懷英
党还醇: 党還醇

# 冲: 沖 for water, and in given names.
冲沙: 沖沙
曹冲: 曹沖
闾丘冲: 閭丘沖
遇冲: 遇沖

# 台: 臺, except in names that were always written 台.
台: 臺
天台: 天台
台州: 台州
奇台: 奇台
台山: 台山
墨台: 墨台

# 系: 繫 for "tie".
系于: 繫於
系在: 繫在
系乡心: 繫鄉心
系帛书: 繫帛書
系黄带: 繫黃帶
系红带: 繫紅帶

# 复: 複 for "compound"; 復 for "return".
复姓: 複姓
复命: 復命

# 采: 采 for a fief, and in place names.
食采: 食采
采石: 采石

# 御: 禦 for "resist".
北御: 北禦
西御: 西禦
百夫之御: 百夫之禦

# 制: 製 for making an object; 制 for making a rule.
制造: 製造
制陶: 製陶
制墨: 製墨
制弓: 製弓
制履: 製履
制成: 製成
制新声: 製新聲
又制有: 又製有
所制: 所製
编制: 編製
制定: 制定
定制: 定制

# 准: 准 for "permit".
部里不准: 部裡不准
准他: 准他

# 注: 注 for a commentary; 註 in 註明.
注: 注
注明: 註明

# 志: 志 for a gazetteer.
志: 志
杂志: 雜誌
标志: 標誌

# 回: 迴 for a circuit or detour.
回: 回
回避: 迴避
回文诗: 迴文詩

# 向: 嚮 for "yearn".
向: 向
向往: 嚮往

# 周: 週 for a cycle of time.
周: 周
周岁: 週歲

# 出: 齣 counts plays.
出: 出
一出戏: 一齣戲

# 只: 只 for "only".
只为: 只為
只能: 只能
只会: 只會

# 并: 並 for "and"; 并 in names.
并到达: 並到達
并入宫: 並入宮
并称: 並稱
仲并: 仲并

# 巨: 鉅 in two place names.
巨: 巨
巨鹿: 鉅鹿
巨野: 鉅野

# 赞: 讚 for "praise".
赞他: 讚他
赞为: 讚為
赞尤侗: 讚尤侗

# 夸: 夸 in names.
夸: 誇
眭夸: 眭夸
睦夸: 睦夸

# 彩: 綵 in a hall name.
彩: 彩
世彩堂: 世綵堂

# 托: 託 for "entrust".
托时子: 託時子
可托: 可託

# 尸: 尸 for the person who represents an ancestor at a sacrifice.
为尸: 為尸
“尸”: “尸”

# Other names and titles.
钟山: 鍾山
宁喜: 甯喜
银术可: 銀朮可
丘浚: 丘濬
邱浚: 邱濬
温子升: 溫子昇
黄岩: 黃巖
州吁: 州吁
弘咨: 弘咨
余叔岩: 余叔岩
辟疆: 辟疆
辟阳: 辟陽
太一坛: 太一壇
签书: 簽書
汇考: 彙考

# Other words.
漏钟: 漏鐘
数据库: 資料庫
击筑: 擊筑
受吊: 受弔
卧薪尝胆: 臥薪嘗膽
一杆: 一桿
大饥: 大饑
岁饥: 歲饑
升到: 升到
四个种姓: 四個種姓
