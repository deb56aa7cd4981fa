<?xml version="1.0" encoding="utf-8"?>
<!-- The clips are resolved by name at run time, so the resource shrinker sees no reference.
     The React Native bundler generates raw/keep.xml, so this file needs a different name. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@raw/correct,@raw/finished,@raw/level_up,@raw/wrong" />
