/// The most bytes that this process has held from malloc at once. Zero without glibc, where nothing is counted.
long heap_meter_peak(void);
