<resources>
    <string name="app_name">言叶日语</string>

    <!-- These replace English strings of react-native-track-player and KotlinAudio. -->
    <string name="playback_channel_name">正在播放</string>
    <string name="rntp_temporary_channel_name">准备播放</string>
    <string name="play">播放</string>
    <string name="pause">暂停</string>
</resources>
