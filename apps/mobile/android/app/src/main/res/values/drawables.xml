<resources>
    <!-- Replaces ExoPlayer's status-bar icon in the playback notification. -->
    <drawable name="exo_notification_small_icon">@drawable/ic_notification</drawable>
</resources>
