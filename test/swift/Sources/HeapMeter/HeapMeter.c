#include "HeapMeter.h"

#include <errno.h>
#include <stdlib.h>

static _Atomic long peak;

long heap_meter_peak(void) { return peak; }

#ifdef __GLIBC__
#include <malloc.h>

// A program's own malloc takes the place of glibc's in every library that it loads, Foundation included.

void *__libc_malloc(size_t size);
void *__libc_calloc(size_t count, size_t size);
void *__libc_realloc(void *block, size_t size);
void *__libc_memalign(size_t alignment, size_t size);
void __libc_free(void *block);

static _Atomic long held;

static void *counted(void *block) {
    long total = held += malloc_usable_size(block);
    if (total > peak) peak = total;
    return block;
}

void *malloc(size_t size) { return counted(__libc_malloc(size)); }

void *calloc(size_t count, size_t size) { return counted(__libc_calloc(count, size)); }

void *memalign(size_t alignment, size_t size) { return counted(__libc_memalign(alignment, size)); }

void *aligned_alloc(size_t alignment, size_t size) { return memalign(alignment, size); }

int posix_memalign(void **block, size_t alignment, size_t size) {
    *block = memalign(alignment, size);
    return *block ? 0 : ENOMEM;
}

void *realloc(void *block, size_t size) {
    held -= malloc_usable_size(block);
    return counted(__libc_realloc(block, size));
}

void free(void *block) {
    held -= malloc_usable_size(block);
    __libc_free(block);
}
#endif
