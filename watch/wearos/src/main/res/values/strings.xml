<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="app_name">Daystride</string>
  <string name="start">Start</string>
  <string name="pause">Pause</string>
  <string name="resume">Resume</string>
  <string name="end">End</string>
  <string name="done">Done</string>
  <string name="run_in_progress">Run in progress</string>
  <string name="run_paused">Paused</string>
  <string name="run_recovered">Run recovered</string>
  <string name="run_finished">Run finished</string>
  <string name="time_description">Time %1$s</string>
  <string name="distance_description">Distance %1$s %2$s</string>
  <string name="pace_description">Pace %1$s %2$s</string>
  <string name="units_km">Units: kilometres</string>
  <string name="units_mi">Units: miles</string>
  <string name="gps_searching">Searching for GPS</string>
  <string name="gps_weak">Weak GPS</string>
  <string name="gps_ready">GPS ready</string>
  <string name="location_denied">Allow location so that Daystride can measure your runs.</string>
  <string name="location_approximate">Turn on precise location so that Daystride can measure your runs.</string>
  <string name="location_off">Location is off. Turn it on to measure your runs.</string>
  <string name="open_settings">Open settings</string>
  <string name="storage_error">Can’t save. Free up space on your watch.</string>
  <plurals name="pending_runs">
    <item quantity="one">%d run waiting for your phone</item>
    <item quantity="other">%d runs waiting for your phone</item>
  </plurals>
</resources>
