# The traditional form, reading and element of each character as used in a given name.

瑷: { traditional: 璦, pinyin: ài, element: earth }
艾: { pinyin: ài, element: earth }
安: { pinyin: ān, element: earth }
昂: { pinyin: áng, element: wood }
翱: { pinyin: áo, element: metal }
傲: { pinyin: ào, element: earth }
奥: { traditional: 奧, pinyin: ào, element: earth }
遨: { pinyin: áo, element: earth }
白: { pinyin: bái, element: water }
柏: { pinyin: bǎi, element: wood }
邦: { pinyin: bāng, element: water }
北: { pinyin: běi, element: water }
蓓: { pinyin: bèi, element: wood }
本: { pinyin: běn, element: wood }
彬: { pinyin: bīn, element: wood }
斌: { pinyin: bīn, element: water }
秉: { pinyin: bǐng, element: water }
冰: { pinyin: bīng, element: water }
博: { pinyin: bó, element: water }
采: { variants: 採, pinyin: cǎi, element: fire }
灿: { traditional: 燦, pinyin: càn, element: fire }
璨: { pinyin: càn, element: metal }
策: { pinyin: cè, element: wood }
婵: { traditional: 嬋, pinyin: chán, element: metal }
裳: { pinyin: cháng, element: fire }
长: { traditional: 長, pinyin: cháng, element: fire }
昶: { pinyin: chǎng, element: earth }
昌: { pinyin: chāng, element: metal }
畅: { traditional: 暢, pinyin: chàng, element: fire }
超: { pinyin: chāo, element: metal }
澈: { pinyin: chè, element: water }
辰: { pinyin: chén, element: earth }
晨: { pinyin: chén, element: metal }
宸: { pinyin: chén, element: metal }
琛: { pinyin: chēn, element: metal }
承: { pinyin: chéng, element: metal }
成: { pinyin: chéng, element: metal }
诚: { traditional: 誠, pinyin: chéng, element: metal }
澄: { pinyin: chéng, element: water }
城: { pinyin: chéng, element: earth }
橙: { pinyin: chéng, element: wood }
程: { pinyin: chéng, element: fire }
驰: { traditional: 馳, pinyin: chí, element: fire }
崇: { pinyin: chóng, element: metal }
楚: { pinyin: chǔ, element: metal }
初: { pinyin: chū, element: metal }
川: { pinyin: chuān, element: metal }
传: { traditional: 傳, pinyin: chuán, element: fire }
钏: { traditional: 釧, pinyin: chuàn, element: metal }
纯: { traditional: 純, pinyin: chún, element: metal }
淳: { pinyin: chún, element: water }
春: { pinyin: chūn, element: metal }
慈: { pinyin: cí, element: metal }
聪: { traditional: 聰, pinyin: cōng, element: metal }
琮: { pinyin: cóng, element: metal }
翠: { pinyin: cuì, element: metal }
璀: { pinyin: cuǐ, element: metal }
存: { pinyin: cún, element: metal }
达: { traditional: 達, pinyin: dá, element: fire }
大: { pinyin: dà, element: fire }
岱: { pinyin: dài, element: fire }
黛: { pinyin: dài, element: fire }
丹: { pinyin: dān, element: fire }
道: { pinyin: dào, element: fire }
德: { pinyin: dé, element: fire }
迪: { pinyin: dí, element: fire }
笛: { pinyin: dí, element: wood }
棣: { pinyin: dì, element: wood }
栋: { traditional: 棟, pinyin: dòng, element: wood }
东: { traditional: 東, pinyin: dōng, element: wood }
冬: { pinyin: dōng, element: fire }
笃: { traditional: 篤, pinyin: dǔ, element: wood }
铎: { traditional: 鐸, pinyin: duó, element: metal }
朵: { pinyin: duǒ, element: wood }
峨: { pinyin: é, element: earth }
恩: { pinyin: ēn, element: earth }
尔: { traditional: 爾, pinyin: ěr, element: fire }
凡: { pinyin: fán, element: water }
帆: { pinyin: fān, element: water }
繁: { pinyin: fán, element: water }
芳: { pinyin: fāng, element: wood }
方: { pinyin: fāng, element: water }
斐: { pinyin: fěi, element: water }
飞: { traditional: 飛, pinyin: fēi, element: water }
菲: { pinyin: fēi, element: wood }
霏: { pinyin: fēi, element: water }
芬: { pinyin: fēn, element: wood }
凤: { traditional: 鳳, pinyin: fèng, element: water }
丰: { traditional: 豐, pinyin: fēng, element: fire }
枫: { traditional: 楓, pinyin: fēng, element: wood }
风: { traditional: 風, pinyin: fēng, element: water }
峰: { variants: 峯, pinyin: fēng, element: water }
锋: { traditional: 鋒, pinyin: fēng, element: metal }
福: { pinyin: fú, element: water }
扶: { pinyin: fú, element: water }
馥: { pinyin: fù, element: water }
甘: { pinyin: gān, element: wood }
高: { pinyin: gāo, element: wood }
歌: { pinyin: gē, element: wood }
谷: { pinyin: gǔ, element: wood }
贯: { traditional: 貫, pinyin: guàn, element: wood }
观: { traditional: 觀, pinyin: guān, element: wood }
光: { pinyin: guāng, element: fire }
广: { traditional: 廣, pinyin: guǎng, element: wood }
国: { traditional: 國, pinyin: guó, element: wood }
海: { pinyin: hǎi, element: water }
含: { pinyin: hán, element: water }
寒: { pinyin: hán, element: water }
涵: { pinyin: hán, element: water }
晗: { pinyin: hán, element: fire }
汉: { traditional: 漢, pinyin: hàn, element: water }
翰: { pinyin: hàn, element: water }
瀚: { pinyin: hàn, element: water }
菡: { pinyin: hàn, element: wood }
航: { pinyin: háng, element: water }
杭: { pinyin: háng, element: wood }
豪: { pinyin: háo, element: water }
浩: { pinyin: hào, element: water }
昊: { pinyin: hào, element: fire }
皓: { pinyin: hào, element: wood }
好: { pinyin: hǎo, element: water }
和: { pinyin: hé, element: water }
荷: { pinyin: hé, element: wood }
河: { pinyin: hé, element: water }
禾: { pinyin: hé, element: water }
鹤: { traditional: 鶴, pinyin: hè, element: water }
赫: { pinyin: hè, element: wood }
恒: { traditional: 恆, pinyin: héng, element: water }
衡: { pinyin: héng, element: earth }
珩: { pinyin: héng, element: water }
弘: { pinyin: hóng, element: water }
虹: { pinyin: hóng, element: wood }
泓: { pinyin: hóng, element: water }
鸿: { traditional: 鴻, pinyin: hóng, element: water }
宏: { pinyin: hóng, element: water }
洪: { pinyin: hóng, element: water }
厚: { pinyin: hòu, element: water }
华: { traditional: 華, pinyin: huá, element: water }
画: { traditional: 畫, pinyin: huà, element: earth }
桦: { traditional: 樺, pinyin: huà, element: wood }
怀: { traditional: 懷, pinyin: huái, element: water }
焕: { traditional: 煥, pinyin: huàn, element: fire }
欢: { traditional: 歡, pinyin: huān, element: water }
卉: { pinyin: huì, element: wood }
惠: { pinyin: huì, element: water }
蕙: { pinyin: huì, element: wood }
慧: { pinyin: huì, element: water }
晖: { traditional: 暉, pinyin: huī, element: water }
辉: { traditional: 輝, pinyin: huī, element: water }
既: { pinyin: jì, element: wood }
霁: { traditional: 霽, pinyin: jì, element: water }
继: { traditional: 繼, pinyin: jì, element: wood }
嘉: { pinyin: jiā, element: wood }
家: { pinyin: jiā, element: wood }
葭: { pinyin: jiā, element: wood }
佳: { pinyin: jiā, element: wood }
健: { pinyin: jiàn, element: wood }
建: { pinyin: jiàn, element: wood }
坚: { traditional: 堅, pinyin: jiān, element: wood }
江: { pinyin: jiāng, element: water }
捷: { pinyin: jié, element: metal }
杰: { traditional: 傑, pinyin: jié, element: wood }
洁: { traditional: 潔, pinyin: jié, element: water }
婕: { pinyin: jié, element: wood }
锦: { traditional: 錦, pinyin: jǐn, element: metal }
瑾: { pinyin: jǐn, element: fire }
金: { pinyin: jīn, element: metal }
衿: { pinyin: jīn, element: wood }
静: { traditional: 靜, pinyin: jìng, element: metal }
敬: { pinyin: jìng, element: wood }
劲: { traditional: 勁, pinyin: jìng, element: wood }
靖: { pinyin: jìng, element: metal }
婧: { pinyin: jìng, element: wood }
景: { pinyin: jǐng, element: wood }
璟: { pinyin: jǐng, element: wood }
晶: { pinyin: jīng, element: fire }
娟: { pinyin: juān, element: wood }
珏: { pinyin: jué, element: fire }
俊: { pinyin: jùn, element: fire }
峻: { pinyin: jùn, element: metal }
骏: { traditional: 駿, pinyin: jùn, element: metal }
珺: { pinyin: jùn, element: wood }
君: { pinyin: jūn, element: wood }
均: { pinyin: jūn, element: earth }
钧: { traditional: 鈞, pinyin: jūn, element: metal }
恺: { traditional: 愷, pinyin: kǎi, element: fire }
铠: { traditional: 鎧, pinyin: kǎi, element: metal }
凯: { traditional: 凱, pinyin: kǎi, element: wood }
楷: { pinyin: kǎi, element: wood }
开: { traditional: 開, pinyin: kāi, element: wood }
锴: { traditional: 鍇, pinyin: kǎi, element: metal }
康: { pinyin: kāng, element: wood }
可: { pinyin: kě, element: wood }
珂: { pinyin: kē, element: wood }
柯: { pinyin: kē, element: wood }
克: { pinyin: kè, element: wood }
魁: { pinyin: kuí, element: wood }
坤: { pinyin: kūn, element: earth }
阔: { traditional: 闊, pinyin: kuò, element: water }
兰: { traditional: 蘭, pinyin: lán, element: wood }
澜: { traditional: 瀾, pinyin: lán, element: water }
岚: { traditional: 嵐, pinyin: lán, element: earth }
蓝: { traditional: 藍, pinyin: lán, element: wood }
琅: { pinyin: láng, element: fire }
朗: { pinyin: lǎng, element: fire }
乐: { traditional: 樂, pinyin: lè, element: fire }
磊: { pinyin: lěi, element: earth }
蕾: { pinyin: lěi, element: wood }
黎: { pinyin: lí, element: fire }
立: { pinyin: lì, element: fire }
礼: { traditional: 禮, pinyin: lǐ, element: fire }
里: { variants: 裡裏, pinyin: lǐ, element: fire }
丽: { traditional: 麗, pinyin: lì, element: fire }
莲: { traditional: 蓮, pinyin: lián, element: wood }
良: { pinyin: liáng, element: fire }
亮: { pinyin: liàng, element: fire }
梁: { pinyin: liáng, element: fire }
琳: { pinyin: lín, element: wood }
林: { pinyin: lín, element: wood }
麟: { pinyin: lín, element: fire }
邻: { traditional: 鄰, pinyin: lín, element: fire }
临: { traditional: 臨, pinyin: lín, element: fire }
霖: { pinyin: lín, element: water }
灵: { traditional: 靈, pinyin: líng, element: fire }
凌: { variants: 淩, pinyin: líng, element: fire }
铃: { traditional: 鈴, pinyin: líng, element: metal }
玲: { pinyin: líng, element: fire }
令: { pinyin: lìng, element: fire }
岭: { traditional: 嶺, pinyin: lǐng, element: earth }
翎: { pinyin: líng, element: fire }
珑: { traditional: 瓏, pinyin: lóng, element: fire }
鹿: { pinyin: lù, element: fire }
露: { pinyin: lù, element: water }
鹭: { traditional: 鷺, pinyin: lù, element: fire }
璐: { pinyin: lù, element: fire }
峦: { traditional: 巒, pinyin: luán, element: earth }
萝: { traditional: 蘿, pinyin: luó, element: wood }
洛: { pinyin: luò, element: water }
珞: { pinyin: luò, element: fire }
曼: { pinyin: màn, element: water }
满: { traditional: 滿, pinyin: mǎn, element: water }
茂: { pinyin: mào, element: wood }
梅: { pinyin: méi, element: wood }
美: { pinyin: měi, element: water }
萌: { pinyin: méng, element: wood }
梦: { traditional: 夢, pinyin: mèng, element: wood }
苗: { pinyin: miáo, element: water }
妙: { pinyin: miào, element: water }
淼: { pinyin: miǎo, element: water }
敏: { pinyin: mǐn, element: water }
旻: { pinyin: mín, element: fire }
鸣: { traditional: 鳴, pinyin: míng, element: water }
明: { pinyin: míng, element: fire }
铭: { traditional: 銘, pinyin: míng, element: metal }
茗: { pinyin: míng, element: wood }
墨: { pinyin: mò, element: water }
穆: { pinyin: mù, element: metal }
沐: { pinyin: mù, element: water }
木: { pinyin: mù, element: wood }
牧: { pinyin: mù, element: water }
娜: { pinyin: nà, element: fire }
南: { pinyin: nán, element: fire }
楠: { pinyin: nán, element: wood }
霓: { pinyin: ní, element: water }
妮: { pinyin: nī, element: fire }
年: { pinyin: nián, element: fire }
念: { pinyin: niàn, element: fire }
宁: { traditional: 寧, variants: 甯, pinyin: níng, element: fire }
凝: { pinyin: níng, element: water }
暖: { pinyin: nuǎn, element: fire }
诺: { traditional: 諾, pinyin: nuò, element: fire }
鸥: { traditional: 鷗, pinyin: ōu, element: earth }
盼: { pinyin: pàn, element: water }
磐: { pinyin: pán, element: earth }
培: { pinyin: péi, element: earth }
沛: { pinyin: pèi, element: water }
佩: { pinyin: pèi, element: water }
朋: { pinyin: péng, element: water }
鹏: { traditional: 鵬, pinyin: péng, element: water }
平: { pinyin: píng, element: water }
璞: { pinyin: pú, element: water }
朴: { traditional: 樸, pinyin: pǔ, element: wood }
淇: { pinyin: qí, element: water }
其: { pinyin: qí, element: wood }
齐: { traditional: 齊, pinyin: qí, element: metal }
奇: { pinyin: qí, element: wood }
琪: { pinyin: qí, element: wood }
琦: { pinyin: qí, element: wood }
祺: { pinyin: qí, element: wood }
麒: { pinyin: qí, element: wood }
骐: { traditional: 騏, pinyin: qí, element: wood }
起: { pinyin: qǐ, element: wood }
绮: { traditional: 綺, pinyin: qǐ, element: wood }
启: { traditional: 啟, variants: 啓, pinyin: qǐ, element: wood }
岐: { pinyin: qí, element: earth }
倩: { pinyin: qiàn, element: metal }
浅: { traditional: 淺, pinyin: qiǎn, element: water }
千: { pinyin: qiān, element: metal }
谦: { traditional: 謙, pinyin: qiān, element: wood }
骞: { traditional: 騫, pinyin: qiān, element: wood }
芊: { pinyin: qiān, element: wood }
蔷: { traditional: 薔, pinyin: qiáng, element: wood }
乔: { traditional: 喬, pinyin: qiáo, element: wood }
桥: { traditional: 橋, pinyin: qiáo, element: wood }
峤: { traditional: 嶠, pinyin: qiáo, element: earth }
巧: { pinyin: qiǎo, element: wood }
芹: { pinyin: qín, element: wood }
琴: { pinyin: qín, element: wood }
沁: { pinyin: qìn, element: water }
钦: { traditional: 欽, pinyin: qīn, element: metal }
勤: { pinyin: qín, element: wood }
晴: { pinyin: qíng, element: fire }
清: { pinyin: qīng, element: water }
青: { pinyin: qīng, element: metal }
轻: { traditional: 輕, pinyin: qīng, element: wood }
庆: { traditional: 慶, pinyin: qìng, element: wood }
琼: { traditional: 瓊, pinyin: qióng, element: wood }
求: { pinyin: qiú, element: fire }
秋: { pinyin: qiū, element: metal }
泉: { pinyin: quán, element: water }
群: { variants: 羣, pinyin: qún, element: wood }
然: { pinyin: rán, element: metal }
冉: { pinyin: rǎn, element: fire }
仁: { pinyin: rén, element: metal }
人: { pinyin: rén, element: metal }
任: { pinyin: rèn, element: metal }
日: { pinyin: rì, element: fire }
融: { pinyin: róng, element: earth }
荣: { traditional: 榮, pinyin: róng, element: wood }
容: { pinyin: róng, element: earth }
嵘: { traditional: 嶸, pinyin: róng, element: earth }
榕: { pinyin: róng, element: wood }
柔: { pinyin: róu, element: metal }
如: { pinyin: rú, element: metal }
茹: { pinyin: rú, element: wood }
儒: { pinyin: rú, element: metal }
睿: { pinyin: ruì, element: metal }
瑞: { pinyin: ruì, element: metal }
锐: { traditional: 銳, pinyin: ruì, element: metal }
蕊: { pinyin: ruǐ, element: wood }
芮: { pinyin: ruì, element: wood }
润: { traditional: 潤, pinyin: rùn, element: water }
若: { pinyin: ruò, element: wood }
森: { pinyin: sēn, element: wood }
善: { pinyin: shàn, element: metal }
山: { pinyin: shān, element: earth }
珊: { pinyin: shān, element: metal }
杉: { pinyin: shān, element: wood }
姗: { traditional: 姍, pinyin: shān, element: metal }
尚: { pinyin: shàng, element: metal }
韶: { pinyin: sháo, element: metal }
绍: { traditional: 紹, pinyin: shào, element: metal }
慎: { pinyin: shèn, element: metal }
晟: { pinyin: shèng, element: fire }
笙: { pinyin: shēng, element: wood }
升: { variants: 昇, pinyin: shēng, element: metal }
生: { pinyin: shēng, element: metal }
声: { traditional: 聲, pinyin: shēng, element: metal }
时: { traditional: 時, pinyin: shí, element: metal }
实: { traditional: 實, pinyin: shí, element: metal }
世: { pinyin: shì, element: metal }
诗: { traditional: 詩, pinyin: shī, element: metal }
树: { traditional: 樹, pinyin: shù, element: wood }
澍: { pinyin: shù, element: water }
姝: { pinyin: shū, element: metal }
书: { traditional: 書, pinyin: shū, element: metal }
疏: { pinyin: shū, element: metal }
淑: { pinyin: shū, element: water }
舒: { pinyin: shū, element: metal }
纾: { traditional: 紓, pinyin: shū, element: metal }
霜: { pinyin: shuāng, element: water }
双: { traditional: 雙, pinyin: shuāng, element: metal }
水: { pinyin: shuǐ, element: water }
舜: { pinyin: shùn, element: metal }
硕: { traditional: 碩, pinyin: shuò, element: earth }
铄: { traditional: 鑠, pinyin: shuò, element: metal }
斯: { pinyin: sī, element: metal }
思: { pinyin: sī, element: metal }
颂: { traditional: 頌, pinyin: sòng, element: wood }
松: { pinyin: sōng, element: wood }
嵩: { pinyin: sōng, element: earth }
素: { pinyin: sù, element: metal }
岁: { traditional: 歲, pinyin: suì, element: metal }
泰: { pinyin: tài, element: water }
坦: { pinyin: tǎn, element: earth }
棠: { pinyin: táng, element: wood }
堂: { pinyin: táng, element: earth }
陶: { pinyin: táo, element: fire }
涛: { traditional: 濤, pinyin: tāo, element: water }
韬: { traditional: 韜, pinyin: tāo, element: fire }
腾: { traditional: 騰, pinyin: téng, element: fire }
恬: { pinyin: tián, element: fire }
甜: { pinyin: tián, element: fire }
天: { pinyin: tiān, element: fire }
湉: { pinyin: tián, element: water }
亭: { pinyin: tíng, element: fire }
婷: { pinyin: tíng, element: fire }
廷: { pinyin: tíng, element: fire }
听: { traditional: 聽, pinyin: tīng, element: fire }
汀: { pinyin: tīng, element: water }
彤: { pinyin: tóng, element: fire }
桐: { pinyin: tóng, element: wood }
图: { traditional: 圖, pinyin: tú, element: fire }
万: { traditional: 萬, pinyin: wàn, element: water }
婉: { pinyin: wǎn, element: earth }
晚: { pinyin: wǎn, element: water }
琬: { pinyin: wǎn, element: earth }
宛: { pinyin: wǎn, element: earth }
莞: { pinyin: wǎn, element: wood }
望: { pinyin: wàng, element: water }
维: { traditional: 維, pinyin: wéi, element: earth }
为: { traditional: 為, variants: 爲, pinyin: wéi, element: earth }
唯: { pinyin: wéi, element: earth }
未: { pinyin: wèi, element: wood }
蔚: { pinyin: wèi, element: wood }
炜: { traditional: 煒, pinyin: wěi, element: fire }
玮: { traditional: 瑋, pinyin: wěi, element: earth }
伟: { traditional: 偉, pinyin: wěi, element: earth }
微: { pinyin: wēi, element: water }
巍: { pinyin: wēi, element: earth }
薇: { pinyin: wēi, element: wood }
崴: { pinyin: wēi, element: earth }
文: { pinyin: wén, element: water }
闻: { traditional: 聞, pinyin: wén, element: water }
雯: { pinyin: wén, element: water }
温: { traditional: 溫, pinyin: wēn, element: earth }
禧: { pinyin: xǐ, element: water }
兮: { pinyin: xī, element: metal }
熙: { pinyin: xī, element: water }
溪: { pinyin: xī, element: water }
夕: { pinyin: xī, element: metal }
曦: { pinyin: xī, element: fire }
希: { pinyin: xī, element: water }
汐: { pinyin: xī, element: water }
犀: { pinyin: xī, element: metal }
蹊: { pinyin: xī, element: wood }
夏: { pinyin: xià, element: fire }
贤: { traditional: 賢, pinyin: xián, element: wood }
娴: { traditional: 嫻, variants: 嫺, pinyin: xián, element: earth }
羡: { traditional: 羨, pinyin: xiàn, element: metal }
宪: { traditional: 憲, pinyin: xiàn, element: water }
显: { traditional: 顯, pinyin: xiǎn, element: fire }
祥: { pinyin: xiáng, element: metal }
向: { pinyin: xiàng, element: water }
想: { pinyin: xiǎng, element: metal }
相: { pinyin: xiāng, element: wood }
湘: { pinyin: xiāng, element: water }
晓: { traditional: 曉, pinyin: xiǎo, element: fire }
小: { pinyin: xiǎo, element: metal }
筱: { pinyin: xiǎo, element: wood }
霄: { pinyin: xiāo, element: water }
骁: { traditional: 驍, pinyin: xiāo, element: metal }
潇: { traditional: 瀟, pinyin: xiāo, element: water }
孝: { pinyin: xiào, element: water }
信: { pinyin: xìn, element: metal }
新: { pinyin: xīn, element: metal }
欣: { pinyin: xīn, element: wood }
心: { pinyin: xīn, element: metal }
昕: { pinyin: xīn, element: fire }
鑫: { pinyin: xīn, element: metal }
歆: { pinyin: xīn, element: metal }
馨: { pinyin: xīn, element: metal }
行: { pinyin: xíng, element: water }
星: { pinyin: xīng, element: metal }
兴: { traditional: 興, pinyin: xīng, element: water }
琇: { pinyin: xiù, element: metal }
秀: { pinyin: xiù, element: metal }
袖: { pinyin: xiù, element: metal }
岫: { pinyin: xiù, element: earth }
修: { variants: 脩, pinyin: xiū, element: metal }
绣: { traditional: 繡, pinyin: xiù, element: metal }
徐: { pinyin: xú, element: metal }
煦: { pinyin: xù, element: metal }
旭: { pinyin: xù, element: wood }
许: { traditional: 許, pinyin: xǔ, element: wood }
栩: { pinyin: xǔ, element: wood }
璇: { pinyin: xuán, element: fire }
旋: { pinyin: xuán, element: metal }
绚: { traditional: 絢, pinyin: xuàn, element: metal }
轩: { traditional: 軒, pinyin: xuān, element: earth }
萱: { pinyin: xuān, element: wood }
煊: { pinyin: xuān, element: fire }
宣: { pinyin: xuān, element: metal }
瑄: { pinyin: xuān, element: fire }
铉: { traditional: 鉉, pinyin: xuàn, element: metal }
学: { traditional: 學, pinyin: xué, element: water }
雪: { pinyin: xuě, element: water }
洵: { pinyin: xún, element: water }
勋: { traditional: 勳, variants: 勛, pinyin: xūn, element: earth }
娅: { traditional: 婭, pinyin: yà, element: earth }
雅: { pinyin: yǎ, element: wood }
言: { pinyin: yán, element: wood }
岩: { variants: 巖, pinyin: yán, element: earth }
妍: { pinyin: yán, element: water }
颜: { traditional: 顏, pinyin: yán, element: wood }
彦: { traditional: 彥, pinyin: yàn, element: wood }
燕: { pinyin: yàn, element: earth }
晏: { pinyin: yàn, element: earth }
砚: { traditional: 硯, pinyin: yàn, element: earth }
琰: { pinyin: yǎn, element: fire }
衍: { pinyin: yǎn, element: water }
烟: { traditional: 煙, pinyin: yān, element: fire }
嫣: { pinyin: yān, element: earth }
扬: { traditional: 揚, pinyin: yáng, element: fire }
阳: { traditional: 陽, pinyin: yáng, element: earth }
洋: { pinyin: yáng, element: water }
仰: { pinyin: yǎng, element: wood }
央: { pinyin: yāng, element: earth }
漾: { pinyin: yàng, element: water }
瑶: { traditional: 瑤, pinyin: yáo, element: fire }
遥: { traditional: 遙, pinyin: yáo, element: fire }
尧: { traditional: 堯, pinyin: yáo, element: wood }
摇: { traditional: 搖, pinyin: yáo, element: fire }
垚: { pinyin: yáo, element: earth }
曜: { pinyin: yào, element: fire }
耀: { pinyin: yào, element: fire }
叶: { traditional: 葉, pinyin: yè, element: earth }
烨: { traditional: 燁, pinyin: yè, element: fire }
晔: { traditional: 曄, pinyin: yè, element: fire }
野: { pinyin: yě, element: earth }
仪: { traditional: 儀, pinyin: yí, element: wood }
沂: { pinyin: yí, element: water }
怡: { pinyin: yí, element: earth }
宜: { pinyin: yí, element: wood }
翼: { pinyin: yì, element: metal }
毅: { pinyin: yì, element: wood }
逸: { pinyin: yì, element: earth }
亦: { pinyin: yì, element: earth }
意: { pinyin: yì, element: earth }
懿: { pinyin: yì, element: earth }
忆: { traditional: 憶, pinyin: yì, element: earth }
屹: { pinyin: yì, element: earth }
熠: { pinyin: yì, element: fire }
奕: { pinyin: yì, element: wood }
翊: { pinyin: yì, element: wood }
艺: { traditional: 藝, pinyin: yì, element: wood }
益: { pinyin: yì, element: earth }
以: { pinyin: yǐ, element: earth }
苡: { pinyin: yǐ, element: wood }
猗: { pinyin: yī, element: earth }
依: { pinyin: yī, element: earth }
一: { pinyin: yī, element: earth }
漪: { pinyin: yī, element: water }
伊: { pinyin: yī, element: earth }
怿: { traditional: 懌, pinyin: yì, element: earth }
义: { traditional: 義, pinyin: yì, element: wood }
音: { pinyin: yīn, element: earth }
茵: { pinyin: yīn, element: wood }
垠: { pinyin: yín, element: earth }
莹: { traditional: 瑩, pinyin: yíng, element: wood }
盈: { pinyin: yíng, element: water }
映: { pinyin: yìng, element: fire }
影: { pinyin: yǐng, element: earth }
颖: { traditional: 穎, pinyin: yǐng, element: wood }
英: { pinyin: yīng, element: wood }
瑛: { pinyin: yīng, element: earth }
樱: { traditional: 櫻, pinyin: yīng, element: wood }
璎: { traditional: 瓔, pinyin: yīng, element: earth }
迎: { pinyin: yíng, element: earth }
滢: { traditional: 瀅, pinyin: yíng, element: water }
应: { traditional: 應, pinyin: yìng, element: earth }
莺: { traditional: 鶯, pinyin: yīng, element: wood }
永: { pinyin: yǒng, element: earth }
咏: { traditional: 詠, pinyin: yǒng, element: earth }
勇: { pinyin: yǒng, element: earth }
又: { pinyin: yòu, element: earth }
佑: { variants: 祐, pinyin: yòu, element: earth }
宥: { pinyin: yòu, element: earth }
有: { pinyin: yǒu, element: earth }
友: { pinyin: yǒu, element: earth }
悠: { pinyin: yōu, element: earth }
优: { traditional: 優, pinyin: yōu, element: earth }
攸: { pinyin: yōu, element: earth }
于: { variants: 於, pinyin: yú, element: earth }
瑜: { pinyin: yú, element: metal }
愚: { pinyin: yú, element: wood }
玉: { pinyin: yù, element: wood }
昱: { pinyin: yù, element: fire }
煜: { pinyin: yù, element: fire }
毓: { pinyin: yù, element: fire }
钰: { traditional: 鈺, pinyin: yù, element: metal }
裕: { pinyin: yù, element: metal }
遇: { pinyin: yù, element: wood }
雨: { pinyin: yǔ, element: water }
与: { traditional: 與, pinyin: yǔ, element: earth }
宇: { pinyin: yǔ, element: earth }
羽: { pinyin: yǔ, element: earth }
语: { traditional: 語, pinyin: yǔ, element: wood }
予: { pinyin: yǔ, element: earth }
屿: { traditional: 嶼, pinyin: yǔ, element: earth }
玙: { traditional: 璵, pinyin: yú, element: earth }
妤: { pinyin: yú, element: water }
源: { pinyin: yuán, element: water }
圆: { traditional: 圓, pinyin: yuán, element: earth }
媛: { pinyin: yuán, element: fire }
园: { traditional: 園, pinyin: yuán, element: earth }
远: { traditional: 遠, pinyin: yuǎn, element: earth }
渊: { traditional: 淵, pinyin: yuān, element: water }
鸢: { traditional: 鳶, pinyin: yuān, element: earth }
元: { pinyin: yuán, element: wood }
月: { pinyin: yuè, element: wood }
跃: { traditional: 躍, pinyin: yuè, element: earth }
悦: { traditional: 悅, pinyin: yuè, element: metal }
岳: { variants: 嶽, pinyin: yuè, element: wood }
玥: { pinyin: yuè, element: earth }
越: { pinyin: yuè, element: earth }
约: { traditional: 約, pinyin: yuē, element: earth }
云: { traditional: 雲, pinyin: yún, element: water }
芸: { pinyin: yún, element: wood }
昀: { pinyin: yún, element: earth }
韵: { traditional: 韻, pinyin: yùn, element: earth }
韫: { traditional: 韞, pinyin: yùn, element: earth }
蕴: { traditional: 蘊, pinyin: yùn, element: wood }
允: { pinyin: yǔn, element: earth }
筠: { pinyin: yún, element: wood }
则: { traditional: 則, pinyin: zé, element: metal }
泽: { traditional: 澤, pinyin: zé, element: water }
湛: { pinyin: zhàn, element: water }
展: { pinyin: zhǎn, element: fire }
章: { pinyin: zhāng, element: fire }
昭: { pinyin: zhāo, element: fire }
朝: { pinyin: zhāo, element: metal }
钊: { traditional: 釗, pinyin: zhāo, element: metal }
哲: { pinyin: zhé, element: fire }
振: { pinyin: zhèn, element: fire }
蓁: { pinyin: zhēn, element: wood }
桢: { traditional: 楨, pinyin: zhēn, element: wood }
真: { pinyin: zhēn, element: metal }
臻: { pinyin: zhēn, element: fire }
珍: { pinyin: zhēn, element: fire }
正: { pinyin: zhèng, element: metal }
峥: { traditional: 崢, pinyin: zhēng, element: earth }
铮: { traditional: 錚, pinyin: zhēng, element: metal }
志: { pinyin: zhì, element: fire }
致: { pinyin: zhì, element: fire }
智: { pinyin: zhì, element: fire }
芷: { pinyin: zhǐ, element: wood }
之: { pinyin: zhī, element: fire }
知: { pinyin: zhī, element: fire }
中: { pinyin: zhōng, element: fire }
钟: { traditional: 鍾, variants: 鐘, pinyin: zhōng, element: metal }
忠: { pinyin: zhōng, element: fire }
舟: { pinyin: zhōu, element: metal }
洲: { pinyin: zhōu, element: water }
竹: { pinyin: zhú, element: wood }
珠: { pinyin: zhū, element: metal }
灼: { pinyin: zhuó, element: fire }
琢: { pinyin: zhuó, element: fire }
卓: { pinyin: zhuó, element: fire }
倬: { pinyin: zhuō, element: fire }
自: { pinyin: zì, element: fire }
子: { pinyin: zǐ, element: water }
紫: { pinyin: zǐ, element: metal }
梓: { pinyin: zǐ, element: wood }
姿: { pinyin: zī, element: metal }
宗: { pinyin: zōng, element: metal }
祖: { pinyin: zǔ, element: metal }
