# Cited books, and cited poets with their era. `titles` gives the English form of each cited title,
# with its quotation marks.

诗经:
  en: Book of Songs
  titles:
    邶风·静女: “The Gentle Girl”
    曹风·鸤鸠: “The Cuckoo”
    大雅·旱麓: “The Foothills of Mount Han”
    大雅·既醉: “We Have Drunk Our Fill”
    大雅·卷阿: “The Winding Slope”
    大雅·崧高: “The Lofty Peak”
    大雅·文王: “King Wen”
    大雅·文王有声: “King Wen Is Renowned”
    大雅·棫朴: “The Oak Thickets”
    大雅·烝民: “The Multitude of the People”
    鲁颂·泮水: “The College Pool”
    齐风·著: “At the Gate Screen”
    商颂·那: “How Splendid”
    商颂·长发: “Long Good Fortune”
    卫风·木瓜: “The Quince”
    卫风·淇奥: “The Bend of the Qi”
    卫风·硕人: “The Stately Lady”
    小雅·车攻: “Our Chariots Are Strong”
    小雅·车舝: “The Linchpins”
    小雅·伐木: “Felling Trees”
    小雅·鹤鸣: “The Crane Calls”
    小雅·菁菁者莪: “Lush Grows the Mugwort”
    小雅·蓼萧: “The Tall Southernwood”
    小雅·鹿鸣: “The Deer Call”
    小雅·南山有台: “Sedge on the Southern Hills”
    小雅·桑扈: “The Hawfinch”
    小雅·裳裳者华: “Splendid Are the Flowers”
    小雅·斯干: “The Stream”
    小雅·天保: “Heaven Protects”
    小雅·湛露: “Heavy Dew”
    召南·甘棠: “The Sweet Pear”
    郑风·羔裘: “The Lambskin Coat”
    郑风·女曰鸡鸣: “She Says the Cock Has Crowed”
    郑风·野有蔓草: “Creeping Grass in the Fields”
    郑风·有女同车: “The Girl in My Carriage”
    周南·麟之趾: “The Qilin’s Tread”
    周南·桃夭: “The Young Peach Tree”
    周颂·桓: “The Valiant King”
    周颂·敬之: “Be Reverent”
    周颂·清庙: “The Hallowed Temple”
    周颂·思文: “Accomplished Hou Ji”
    周颂·维清: “Clear and Bright”
    周颂·载见: “The First Audience”
    周颂·振鹭: “Egrets in Flight”
楚辞:
  en: Songs of Chu
  titles:
    九歌·东皇太一: “The Great One, Lord of the East”
    九歌·东君: “The Lord of the Sun”
    九歌·云中君: “The Lord in the Clouds”
    九章·橘颂: “In Praise of the Orange Tree”
论语:
  en: Analects
  titles:
    八佾: Book 3
    公冶长: Book 5
    季氏: Book 16
    里仁: Book 4
    述而: Book 7
    泰伯: Book 8
    卫灵公: Book 15
    为政: Book 2
    先进: Book 11
    宪问: Book 14
    学而: Book 1
    颜渊: Book 12
    阳货: Book 17
    尧曰: Book 20
    雍也: Book 6
    子罕: Book 9
    子路: Book 13
    子张: Book 19
孟子:
  en: Mencius
  titles:
    公孙丑上: Book 2A
    尽心上: Book 7A
    尽心下: Book 7B
    离娄上: Book 4A
    梁惠王上: Book 1A
    万章下: Book 5B
礼记:
  en: Book of Rites
  titles:
    大学: “The Great Learning”
    中庸: “The Doctrine of the Mean”
王维:
  en: Wang Wei
  era: tang
  titles:
    汉江临泛: “Afloat on the Han River”
    积雨辋川庄作: “At Wangchuan after Long Rain”
    青溪: “The Green Stream”
    山居秋暝: “Autumn Evening in the Hills”
    田园乐: “Joys of the Countryside”
    辋川集·木兰柴: “The Magnolia Enclosure”
    辋川集·竹里馆: “The Lodge in the Bamboo”
    新晴野望: “The Fields after Rain”
    终南别业: “My Retreat at Zhongnan”
    终南山: “Mount Zhongnan”
李白:
  en: Li Bai
  era: tang
  titles:
    渡荆门送别: “A Farewell beyond Jingmen”
    峨眉山月歌: “Song of the Moon over Mount Emei”
    庐山谣寄卢侍御虚舟: “A Ballad of Mount Lu”
    清平调词: “To the Qingping Melody”
    秋登宣城谢朓北楼: “Climbing Xie Tiao’s Tower in Autumn”
    舍利弗: “Shariputra”
    听蜀僧濬弹琴: “Hearing a Monk from Shu Play the Zither”
    望天门山: “Gazing at Heaven’s Gate Mountain”
    下终南山过斛斯山人宿置酒: “Coming Down Mount Zhongnan”
    早发白帝城: “Leaving Baidi at Dawn”
    赠孟浩然: “For Meng Haoran”
杜甫:
  en: Du Fu
  era: tang
  titles:
    春日忆李白: “Thinking of Li Bai on a Spring Day”
    春夜喜雨: “Welcome Rain on a Spring Night”
    绝句: “Quatrain”
    水槛遣心: “At Ease by the Waterside”
    望岳: “Gazing at Mount Tai”
    严郑公宅同咏竹: “On the Bamboo at Lord Yan’s House”
    饮中八仙歌: “The Eight Immortals of the Wine Cup”
孟浩然:
  en: Meng Haoran
  era: tang
  titles:
    春晓: “Spring Dawn”
    登岘山亭寄晋陵张少府: “From the Pavilion on Mount Xian”
    过故人庄: “Visiting an Old Friend’s Farm”
张若虚:
  en: Zhang Ruoxu
  era: tang
  titles:
    春江花月夜: “A Moonlit Night on the Spring River”
王湾:
  en: Wang Wan
  era: tang
  titles:
    次北固山下: “Mooring below Mount Beigu”
王之涣:
  en: Wang Zhihuan
  era: tang
  titles:
    登鹳雀楼: “Climbing Stork Tower”
常建:
  en: Chang Jian
  era: tang
  titles:
    题破山寺后禅院: “The Retreat behind Poshan Temple”
刘禹锡:
  en: Liu Yuxi
  era: tang
  titles:
    秋词: “Autumn Song”
    途中早发: “Setting Out Early”
白居易:
  en: Bai Juyi
  era: tang
  titles:
    春题湖上: “The Lake in Spring”
    暮江吟: “Song of the River at Dusk”
    钱唐湖春行: “A Spring Walk by Qiantang Lake”
    忆江南: “Remembering the South”
贺知章:
  en: He Zhizhang
  era: tang
  titles:
    咏柳: “The Willow”
韩愈:
  en: Han Yu
  era: tang
  titles:
    游城南十六首·晚春: “Late Spring”
    早春呈水部张十八员外: “Early Spring”
杜牧:
  en: Du Mu
  era: tang
  titles:
    秋晚早发新定: “Leaving Xinding in Late Autumn”
    山行: “A Walk in the Hills”
    长安秋望: “An Autumn View of Chang’an”
李商隐:
  en: Li Shangyin
  era: tang
  titles:
    韩冬郎即席为诗相送: “On Han Donglang’s Farewell Poem”
    晚晴: “A Clear Evening”
虞世南:
  en: Yu Shinan
  era: tang
  titles:
    蝉: “The Cicada”
孟郊:
  en: Meng Jiao
  era: tang
  titles:
    登科后: “After Passing the Examination”
    游子吟: “Song of the Travelling Son”
刘方平:
  en: Liu Fangping
  era: tang
  titles:
    夜月: “The Moon at Night”
祖咏:
  en: Zu Yong
  era: tang
  titles:
    终南望余雪: “The Last Snow on Mount Zhongnan”
张九龄:
  en: Zhang Jiuling
  era: tang
  titles:
    湖口望庐山瀑布泉: “The Falls of Mount Lu from Hukou”
李世民:
  en: Li Shimin
  era: tang
  titles:
    赐萧瑀: “For Xiao Yu”
苏味道:
  en: Su Weidao
  era: tang
  titles:
    正月十五夜: “The Night of the Lantern Festival”
刘眘虚:
  en: Liu Shenxu
  era: tang
  titles:
    阙题: “Untitled”
宋之问:
  en: Song Zhiwen
  era: tang
  titles:
    灵隐寺: “Lingyin Temple”
韦应物:
  en: Wei Yingwu
  era: tang
  titles:
    登宝意寺上方旧游: “Revisiting Baoyi Temple”
    西郊游瞩: “A View of the Western Outskirts”
李峤:
  en: Li Qiao
  era: tang
  titles:
    经: “The Classics”
苏轼:
  en: Su Shi
  era: song
  titles:
    春夜: “Spring Night”
    定风波: “Calming the Waves”
    海棠: “The Crab Apple”
    和董传留别: “A Parting Reply to Dong Chuan”
    浣溪沙: “Silk-Washing Stream”
    六月二十日夜渡海: “Crossing the Sea by Night”
    水调歌头: “Prelude to the Water Melody”
    题西林壁: “Written on the Wall of Xilin Temple”
    行香子: “Offering Incense”
    饮湖上初晴后雨: “On the Lake, in Sun and Then Rain”
    赠刘景文: “For Liu Jingwen”
    赠王觏: “For Wang Gou”
王安石:
  en: Wang Anshi
  era: song
  titles:
    初夏即事: “Early Summer”
    春晴: “A Clear Day in Spring”
    梅花: “Plum Blossom”
朱熹:
  en: Zhu Xi
  era: song
  titles:
    春日: “A Spring Day”
    鹅湖寺和陆子寿: “A Reply to Lu Zishou at Goose Lake”
    观书有感: “Thoughts on Reading”
    武夷七咏·天柱峰: “Sky Pillar Peak”
    训蒙绝句: “Quatrains for Young Learners”
    云谷二十六咏·南涧: “The Southern Ravine”
杨万里:
  en: Yang Wanli
  era: song
  titles:
    初夏即事: “Early Summer”
    将至永丰县: “Nearing Yongfeng”
    山店松声: “The Sound of Pines at a Mountain Inn”
    小池: “The Little Pond”
    晓出净慈送林子方: “Seeing Lin Zifang Off at Dawn”
    野炊猿藤径树下: “A Meal under the Trees”
    舟过德清: “Passing Deqing by Boat”
陆游:
  en: Lu You
  era: song
  titles:
    北窗: “The North Window”
    除夜雪: “Snow on New Year’s Eve”
    春雨: “Spring Rain”
    冬夜读书示子聿: “Reading on a Winter Night, for My Son”
    秋日杂咏: “Autumn Verses”
    游山西村: “Visiting a Village West of the Hills”
    杂感: “Passing Thoughts”
林逋:
  en: Lin Bu
  era: song
  titles:
    山园小梅: “The Little Plum Tree in the Hill Garden”
程颢:
  en: Cheng Hao
  era: song
  titles:
    偶成: “An Impromptu”
曾几:
  en: Zeng Ji
  era: song
  titles:
    三衢道中: “On the Sanqu Road”
翁卷:
  en: Weng Juan
  era: song
  titles:
    乡村四月: “The Village in the Fourth Month”
李清照:
  en: Li Qingzhao
  era: song
  titles:
    如梦令: “As in a Dream”
辛弃疾:
  en: Xin Qiji
  era: song
  titles:
    青玉案: “The Green Jade Tray”
    西江月: “Moon over the West River”
张孝祥:
  en: Zhang Xiaoxiang
  era: song
  titles:
    念奴娇: “The Charms of Niannu”
柳永:
  en: Liu Yong
  era: song
  titles:
    望海潮: “Watching the Tide”
卢梅坡:
  en: Lu Meipo
  era: song
  titles:
    梅花: “Plum Blossom”
曾巩:
  en: Zeng Gong
  era: song
  titles:
    西楼: “The West Tower”
周邦彦:
  en: Zhou Bangyan
  era: song
  titles:
    苏幕遮: “To the Tune Sumuzhe”
欧阳修:
  en: Ouyang Xiu
  era: song
  titles:
    枨子: “Oranges”
    下牢溪: “Xialao Stream”
徐玑:
  en: Xu Ji
  era: song
  titles:
    新凉: “The First Cool Days”
邵雍:
  en: Shao Yong
  era: song
  titles:
    清夜吟: “Song of a Clear Night”
黄庭坚:
  en: Huang Tingjian
  era: song
  titles:
    春近四绝句: “Spring Draws Near”
    鄂州南楼书事: “At the South Tower of Ezhou”
    题东丁水: “On Dongding Spring”
