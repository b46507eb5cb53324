package app.tactwell.clickengine

private const val FRAMES_PER_MS = 48

/** A 48 kHz output with no latency. */
internal class FakeOutput(private val engine: Engine, override val burstFrames: Int) : AudioOutput {
    override val sampleRateHz = FRAMES_PER_MS * 1000
    override var bufferFrames = 2 * burstFrames
    override var isDisconnected = false
    override var underrunCount = 0
    override var renderedFrameCount = 0L
    override val latencyMs = 0.0
    var isOpen = true

    init {
        nativePrepare(engine.handle, sampleRateHz.toDouble())
    }

    override fun close() {
        check(isOpen) { "The output was closed twice" }
        isOpen = false
    }

    fun renderMillisecond() {
        nativeRender(engine.handle, FRAMES_PER_MS)
        renderedFrameCount += FRAMES_PER_MS
    }

    private external fun nativePrepare(engineHandle: Long, sampleRateHz: Double)

    private external fun nativeRender(engineHandle: Long, frameCount: Int)
}
