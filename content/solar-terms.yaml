# The 24 solar terms, from the winter solstice.
- name: { zh: 冬至, en: Winter Solstice }
  note:
    zh: 冬至黑夜最长，此后白昼渐长；许多人家在这时祭祖。
    en: The longest night passes, and many families honour their ancestors at the solstice.
- name: { zh: 小寒, en: Minor Cold }
  note:
    zh: 二十四番花信风从小寒吹起，第一番是梅花。
    en: Tradition lists 24 flowers that open in turn from Minor Cold, with plum blossom first.
- name: { zh: 大寒, en: Major Cold }
  note:
    zh: 天寒地冻，年关就在这前后，旧俗要扫尘、备年货。
    en: The deepest cold comes around the lunar year’s end, a time for cleaning and stocking up.
- name: { zh: 立春, en: Start of Spring }
  note:
    zh: 东风解冻，旧俗吃春饼、鞭春牛，迎接春天。
    en: The east wind melts the ice. People once welcomed spring by eating pancakes and whipping a clay ox.
- name: { zh: 雨水, en: Rain Water }
  note:
    zh: 雪渐少，雨渐多，草木开始萌动。
    en: Snow gives way to rain, and grasses and trees begin to bud.
- name: { zh: 惊蛰, en: Waking of Insects }
  note:
    zh: 春雷初响，桃花始开，春耕忙了起来。
    en: The first thunder sounds, peach trees flower and ploughing begins.
- name: { zh: 春分, en: Spring Equinox }
  note:
    zh: 昼夜一样长，燕子从南方飞回。
    en: Day and night are equal, and the swallows return from the south.
- name: { zh: 清明, en: Clear and Bright }
  note:
    zh: 天清气明，是扫墓祭祖、出门踏青的时节。
    en: Under clear skies, families sweep their ancestors’ graves and walk in the new grass.
- name: { zh: 谷雨, en: Grain Rain }
  note:
    zh: 雨水滋养百谷，牡丹开放，南方采摘春茶。
    en: Rain feeds the grain, peonies open and the south picks its spring tea.
- name: { zh: 立夏, en: Start of Summer }
  note:
    zh: 夏天开始，江南旧俗在立夏称体重、尝新鲜。
    en: Summer begins. South of the Yangtze, people once marked it by weighing one another.
- name: { zh: 小满, en: Grain Buds }
  note:
    zh: 麦粒渐渐饱满，还没有成熟，蚕也开始结茧。
    en: The wheat is filling but not yet ripe, and silkworms start to spin.
- name: { zh: 芒种, en: Grain in Ear }
  note:
    zh: 收麦子，插稻秧，正是农家最忙的时候。
    en: Wheat is reaped and rice planted out in the farmer’s busiest weeks.
- name: { zh: 夏至, en: Summer Solstice }
  note:
    zh: 一年中白昼最长的时节，蝉开始鸣叫。
    en: Daylight is at its longest, and the cicadas begin to sing.
- name: { zh: 小暑, en: Minor Heat }
  note:
    zh: 风里带了热气，三伏天将要开始。
    en: The wind turns warm as the dog days approach.
- name: { zh: 大暑, en: Major Heat }
  note:
    zh: 一年中最热的时节，常有雷雨，夜里可见流萤。
    en: The hottest weeks of the year bring thunderstorms by day and fireflies by night.
- name: { zh: 立秋, en: Start of Autumn }
  note:
    zh: 暑气未消，凉风初至，古人见梧桐叶落便知秋来。
    en: The heat lingers, but a cool breeze and a falling parasol-tree leaf announce autumn.
- name: { zh: 处暑, en: End of Heat }
  note:
    zh: “处”是止的意思：暑热到此渐退，谷物将熟。
    en: The summer heat withdraws at last, and the grain ripens.
- name: { zh: 白露, en: White Dew }
  note:
    zh: 夜里转凉，清晨草叶凝露，大雁南飞。
    en: Nights cool, dew whitens the morning grass and wild geese fly south.
- name: { zh: 秋分, en: Autumn Equinox }
  note:
    zh: 昼夜再次等长，桂花飘香，田里忙着秋收。
    en: Day and night are equal again. Osmanthus scents the air at harvest time.
- name: { zh: 寒露, en: Cold Dew }
  note:
    zh: 露水带了寒意，菊花盛开，正宜登高。
    en: 'The dew turns cold and chrysanthemums bloom: a time to climb the hills.'
- name: { zh: 霜降, en: Frost’s Descent }
  note:
    zh: 秋天最后一个节气，初霜落下，草木黄落。
    en: Autumn’s last term brings the first frost, and the leaves yellow and fall.
- name: { zh: 立冬, en: Start of Winter }
  note:
    zh: 水面开始结冰，粮食入仓，万物收藏。
    en: Water starts to freeze, and the harvest is stored for winter.
- name: { zh: 小雪, en: Minor Snow }
  note:
    zh: 北方初见飞雪，许多人家开始腌菜、做腊肉。
    en: The north sees its first snow, and households pickle greens and cure meat.
- name: { zh: 大雪, en: Major Snow }
  note:
    zh: 仲冬到来，雪意更浓；农谚说，瑞雪兆丰年。
    en: Midwinter brings heavier snow, which farmers say promises a good harvest.
