buildscript {
  repositories {
    mavenCentral()
  }
  dependencies {
    classpath "org.jetbrains.kotlin.plugin.compose:org.jetbrains.kotlin.plugin.compose.gradle.plugin:${kotlinVersion}"
  }
}

apply plugin: 'com.android.application'
apply plugin: 'org.jetbrains.kotlin.android'
apply plugin: 'org.jetbrains.kotlin.plugin.compose'

// The Data Layer connects only apps with the same application id and signing key.
def phone = evaluationDependsOn(':app').android

android {
  namespace 'app.daystride.wear'
  compileSdk rootProject.ext.compileSdkVersion

  defaultConfig {
    applicationId phone.defaultConfig.applicationId
    minSdk 30
    targetSdk rootProject.ext.targetSdkVersion
    // Google Play requires a version code that no phone build uses.
    versionCode phone.defaultConfig.versionCode + 1000000
    versionName phone.defaultConfig.versionName
  }

  buildTypes {
    debug {
      signingConfig phone.buildTypes.debug.signingConfig
    }
    release {
      signingConfig phone.buildTypes.release.signingConfig
    }
  }

  buildFeatures {
    compose true
  }

  compileOptions {
    sourceCompatibility JavaVersion.VERSION_17
    targetCompatibility JavaVersion.VERSION_17
  }

  // Written by plugins/withWearApp.ts.
  sourceSets.main.res.srcDir new File(rootDir, 'wear-icons')
}

kotlin {
  jvmToolchain(17)
}

dependencies {
  implementation 'androidx.activity:activity-compose:1.10.1'
  // Play services depends on a Fragment version that breaks the Activity Result API.
  implementation 'androidx.fragment:fragment:1.6.2'
  implementation 'androidx.wear:wear-ongoing:1.1.0'
  implementation 'androidx.wear.compose:compose-foundation:1.5.6'
  implementation 'androidx.wear.compose:compose-material3:1.5.6'
  implementation 'androidx.work:work-runtime:2.10.1'
  implementation 'com.google.android.gms:play-services-location:21.0.1'
  implementation 'com.google.android.gms:play-services-wearable:20.0.1'
  testImplementation 'junit:junit:4.13.2'
}
