source 'https://rubygems.org'

ruby '>= 2.6.10'

# The ranges that React Native 0.89 builds with.
gem 'cocoapods', '>= 1.13', '!= 1.15.0', '!= 1.15.1'
gem 'activesupport', '>= 6.1.7.5', '!= 7.1.0'
gem 'concurrent-ruby', '< 1.3.4'
# Versions before 1.23 cannot read a reference to a local Swift package.
gem 'xcodeproj', '>= 1.23.0', '< 1.26.0'

# CocoaPods needs these, and Ruby 3.4 no longer ships them.
gem 'benchmark'
gem 'bigdecimal'
gem 'logger'
gem 'mutex_m'
gem 'nkf'
