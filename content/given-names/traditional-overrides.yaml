# Phrases of meanings and citations that the converter gets wrong, as simplified: traditional.
以云为衣: 以雲為衣
珍念: 珍念
晴日里: 晴日裡
舒卷: 舒卷
过松林: 過松林
景致: 景致
岩上: 岩上
于良史: 于良史
竹里馆: 竹里館
采桑子: 采桑子
长发: 長發
抚余马: 撫余馬
晨征: 晨征
红湿: 紅濕
干宿雨: 乾宿雨
历数: 曆數
蕙肴: 蕙肴
薄采: 薄采
维岳: 維岳
# The Book of Songs writes the preposition as 于 in both scripts.
俟我于: 俟我于
跃于渊: 躍于淵
于彼: 于彼
于天: 于天
迁于: 遷于
鸣于: 鳴于
熙于: 熙于
